{% extends "console/layout.html" if has_sidebar else "console/standalone.html" %}
{% import "console/macros/ui.html" as ui %}

{% block title %}{{ error_page.title }}{% endblock %}
{% block header %}{% endblock %}

{% block content %}
  {% call ui.card() %}
    <div class="empty-state">
      {{ ui.icon_tile(error_page.icon_name) }}
      <h1>{{ error_page.title }}</h1>
      <p class="muted">{{ error_page.text }}</p>
      {% if error_page.has_dashboard_link %}
        <div class="row">{{ ui.button("Go to the dashboard", "tonal", href=url_for("console.dashboard.show_dashboard")) }}</div>
      {% endif %}
    </div>
  {% endcall %}
{% endblock %}
