{% extends "setup/import_preview.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/lists.html" as lists %}
{% set row_noun = "account" %}

{% block summary %}
  {{ plan.count_rows("new")|number }} new, {{ plan.count_rows("updated")|number }} updated, {{ plan.count_rows("unchanged")|number }} unchanged.
  {% if plan.new_groups %}
    Also adds {{ plan.new_groups|length|count_of("group") }}: {{ plan.new_groups|map(attribute="name")|join(", ")|truncate(80) }}
  {% endif %}
{% endblock %}

{% block row_table %}
  {% set has_groups = "group" in choices.mapping.column_indexes %}
  {% call lists.table(["Row", "Name", "Code", "Address"] + (["Group"] if has_groups else []) + ["Result"], "Rows to import") %}
    {% for row_number, row in listed_rows %}
      {% set outcome = plan.outcomes_by_row_number[row_number] %}
      <tr>
        <td class="row-number">{{ row_number }}</td>
        <td class="text-cell strong">{{ row.name }} {{ ui.tag("Inactive") if row.active is false }}</td>
        <td class="text-cell numeric">{{ row.code }}</td>
        <td class="text-cell">{{ row.address or "" }}</td>
        {% if has_groups %}<td class="text-cell">{{ row.group_name or "" }}</td>{% endif %}
        <td>{{ ui.tag(outcome|capitalize, {"new": "success", "updated": "primary", "unchanged": "neutral"}[outcome]) }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
