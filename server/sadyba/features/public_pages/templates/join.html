{% extends "base.html" %}

{% block title %}{{ texts.join.title }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<script src="/assets/join.js" defer></script>
{% endblock %}

{% block content %}
<h1 class="hero">{{ texts.join.headline }} <em>{{ texts.join.headline_accent }}</em></h1>
<p class="introduction">{{ texts.join.introduction }}</p>
<a id="open-app" class="button primary" href="sadyba://join">{{ texts.join.open_app }}</a>
<section>
  <h2>{{ texts.join.install_title }}</h2>
  <p>{{ texts.join.install_steps }}</p>
  <div class="stores">
    {% if settings.app_store_url %}
    <a class="button" href="{{ settings.app_store_url }}" rel="noreferrer">App Store</a>
    {% endif %}
    {% if settings.google_play_url %}
    <a class="button" href="{{ settings.google_play_url }}" rel="noreferrer">Google Play</a>
    {% endif %}
  </div>
</section>
{% endblock %}
