{% extends "console/layout.html" %}
{% import "console/macros/ui.html" as ui %}

{% block head %}
  {{ ui.stylesheet("setup.css") }}
  {% block scripts %}{% endblock %}
{% endblock %}
