{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% set section = kind.name %}

{% block title %}{{ kind.title }}{% endblock %}
{% block subtitle %}{{ choices.upload.file_name if choices else "From a CSV or Excel file" }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(kind.list_endpoint), kind.name|capitalize) }}{% endblock %}
{% block scripts %}{{ ui.script("importWizard.js") }}{% endblock %}

{% block actions %}
  <ol class="steps" aria-label="Steps">
    {% for label in ["Choose a file", "Match columns", "Check and import"] %}
      <li class="step{{ ' is-done' if loop.index < step_number }}"{% if loop.index == step_number %} aria-current="step"{% endif %}>
        <span class="step-number">{{ ui.icon("checkmark") if loop.index < step_number else loop.index }}</span>{{ label }}
      </li>
    {% endfor %}
  </ol>
{% endblock %}
