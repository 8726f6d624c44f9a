{% extends "layout.html" %}
{% block title %}Sadyba console{% endblock %}
{% block content %}
<h1>Sadyba console · {{ town.name }}</h1>
<main>
  <section>
    <h2>Test logins</h2>
    <small>A click opens the browser preview signed in. On a phone, enter the e-mail and read the code here.</small>
    {% for user in users %}
    <form method="post" action="{{ url_for('console.open_preview', user_id=user.id) }}" target="preview">
      <button class="primary">{{ user.email }}</button> {{ user.display_name }}
    </form>
    {% endfor %}
  </section>
  {% for panel in panels %}<section>{{ panel | safe }}</section>{% endfor %}
</main>
{% endblock %}
