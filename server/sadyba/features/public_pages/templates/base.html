<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Sadyba</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/assets/pages.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <span class="brand"><img src="/assets/logo.svg" alt="" />Sadyba</span>
      {% for code, name in other_languages.items() %}
      <a class="chip" href="?lang={{ code }}" lang="{{ code }}">{{ name }}</a>
      {% endfor %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="/privacy?lang={{ language }}">{{ texts.privacy.title }}</a>
      <a href="/delete-account?lang={{ language }}">{{ texts.account_deletion.title }}</a>
    </footer>
  </body>
</html>
