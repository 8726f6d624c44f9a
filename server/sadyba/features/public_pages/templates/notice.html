{% extends "base.html" %}

{% block title %}{{ notice.title }}{% endblock %}

{% block content %}
<h1>{{ notice.title }}</h1>
<p class="introduction">{{ notice.introduction }}</p>
{% for section in notice.sections %}
<section id="{{ section.name }}">
  <h2>{{ section.title }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</section>
{% endfor %}
{% endblock %}
