{% extends "setup/import_preview.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/lists.html" as lists %}
{% set row_noun = "question" %}

{% macro describe_settings(question) %}
  {% set is_number = question.type == "number" %}
  {{ [
    "Required" if question.required else "Optional",
    "0 to %s"|format(question.maxScore) if question.type == "score",
    "Weight %s"|format(question.weight) if question.weight != 1,
    question.choices|join(", ") if question.type == "choice",
    "Fails on " ~ question.failedChoices|join(", ") if question.type == "choice" and question.failedChoices,
    "Minimum %s"|format(question.minValue) if is_number and question.minValue is not none,
    "Maximum %s"|format(question.maxValue) if is_number and question.maxValue is not none,
    question.unit if is_number,
  ]|select|join(" · ") }}
{% endmacro %}

{% block summary %}They become the draft “{{ content.name }}”, in {{ content.sections|length|count_of("section") }}.{% endblock %}

{% block row_table %}
  {% call lists.table(["Row", "Question", "Section", "Answer type"], "Rows to import") %}
    {% for row_number, row in listed_rows %}
      {% set type_label = type_labels[row.question.type] %}
      <tr>
        <td class="row-number">{{ row_number }}</td>
        <td class="text-cell question-cell">
          <span class="strong">{{ row.question.text }}</span>
          <span class="caption">{{ describe_settings(row.question) }}</span>
        </td>
        <td class="text-cell">{{ row.section_title }}</td>
        <td>{{ ui.tag(type_label.label, icon_name=type_label.icon_name) }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
