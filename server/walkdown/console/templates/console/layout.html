{% extends "console/base.html" %}

{% block body %}
  <a class="skip-link button button-secondary" href="#content">Skip to content</a>
  <div class="shell">
    {% include "console/sidebar.html" %}
    <main class="page" id="content">
      {% block back %}{% endblock %}
      {% block header %}
        <header class="page-header">
          <div class="page-title">
            <h1>{{ self.title() }}</h1>
            <p class="muted">{% block subtitle %}{% endblock %}</p>
          </div>
          {% block filters %}{% endblock %}
          <div class="row">{% block actions %}{% endblock %}</div>
        </header>
      {% endblock %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
