{% extends "layout.html" %}
{% block title %}Test payment page{% endblock %}
{% block content %}
<section style="max-width: 24rem; margin: 0 auto">
  <small>Test payment page. No money moves.</small>
  <h1>{{ amount }}</h1>
  {% if outcome %}
  <p role="status"><b>{{ labels[outcome] }}</b>: done. Return to the app.</p>
  {% else %}
  <form method="post" style="flex-direction: column; align-items: stretch">
    {% for value, label in labels.items() %}
    <button name="outcome" value="{{ value }}" {% if loop.first %}class="primary"{% endif %}>{{ label }}</button>
    {% endfor %}
  </form>
  {% endif %}
</section>
{% endblock %}
