<h2>Received mail</h2>
{% for message in messages %}
<p><small>{{ message.to }}</small><br>{{ message.text }}</p>
{% else %}
<small>Nothing yet. Reload after asking for a sign-in code.</small>
{% endfor %}
