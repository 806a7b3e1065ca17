{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% set section = "templates" %}

{% block title %}{{ editor_data.content.name or "New template" }}{% endblock %}
{% block back %}{{ ui.back_link(build_return_url("console.setup.templates.list_templates"), "Templates") }}{% endblock %}
{% block scripts %}{{ ui.script("templateEditor.js") }}{% endblock %}
{% block header %}{% endblock %}

{% block content %}
  <div id="template-editor"></div>
  <script type="application/json" id="template-editor-data">{{ editor_data|tojson }}</script>
  <noscript>{% call ui.banner("warning") %}Turn on JavaScript to edit templates.{% endcall %}</noscript>
{% endblock %}
