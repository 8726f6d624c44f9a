<h2>Push gateway</h2>
<form method="post" action="{{ url_for('push_gateway.send_test_notification') }}">
  <button name="townId" value="{{ town.id }}">Send a test notification to everyone</button>
</form>
{% for message in messages %}
<p><b>{{ message.title }}</b><br>{{ message.message }}</p>
{% endfor %}
