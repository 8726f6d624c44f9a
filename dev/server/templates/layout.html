<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{% block title %}{% endblock %}</title>
<style>
  body { margin: 0 auto; max-width: 72rem; padding: 1.5rem 1rem; background: #f7f3ec; color: #1a1714; font: 15px/1.4 system-ui, sans-serif; }
  main { display: grid; gap: 12px; grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr)); align-items: start; }
  section { padding: 16px; border: 1px solid #e7e0d4; border-radius: 16px; background: #fffdf9; }
  h2 { margin: 0 0 8px; font-size: 17px; }
  form { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; margin: 8px 0; }
  button, select { padding: 10px 14px; border: 0; border-radius: 12px; background: #efe9df; font: inherit; font-weight: 600; cursor: pointer; }
  button[aria-pressed="true"], button.primary { background: #1a1714; color: #fffdf9; }
  small { color: #6b645b; }
</style>
{% block content %}{% endblock %}
</html>
