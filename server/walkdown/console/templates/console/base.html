{% import "console/macros/ui.html" as ui -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Walkdown</title>
    <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}">
    {{ ui.stylesheet("console.css") }}
    {{ ui.script("console.js") }}
    {% block head %}{% endblock %}
  </head>
  <body data-session-url="{{ url_for('console.auth.get_session') }}">
    {% block body %}{% endblock %}
    {% include "console/retry_dialogs.html" %}
    <div class="toasts">
      {% for category, message in get_flashed_messages(with_categories=True) %}
        <div class="toast" role="{{ 'alert' if category == 'error' else 'status' }}">
          {{ ui.icon_tile("alert-circle", "error") if category == "error" else ui.icon_tile("checkmark", "success") }}
          <p class="grow">{{ message }}</p>
          {{ ui.icon_button("close", "Dismiss") }}
        </div>
      {% endfor %}
    </div>
  </body>
</html>
