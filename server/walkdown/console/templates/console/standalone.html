{% extends "console/base.html" %}
{% import "console/macros/ui.html" as ui %}

{% block body %}
  <main class="standalone">
    <p class="brand">{{ ui.logo(48) }}Walkdown</p>
    {% block content %}{% endblock %}
  </main>
{% endblock %}
