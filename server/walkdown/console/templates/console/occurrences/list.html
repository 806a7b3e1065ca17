{% extends "console/layout.html" %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "dashboard" %}

{% block back %}{{ ui.back_link(build_list_url("console.dashboard.show_dashboard", outcome=None), "Dashboard") }}{% endblock %}
{% block title %}Scheduled inspections{% endblock %}
{% block subtitle %}Most recently due first{% endblock %}

{% block content %}
  {{ lists.count_tabs("outcome", outcome, counts, {"missed": "Missed", "late": "Late", "on_time": "On time"}) }}
  {% call lists.filter_bar() %}
    <input type="hidden" name="outcome" value="{{ outcome }}">
    {{ lists.account_filter(account) }}
    {{ records.period_filter(period_choice) }}
  {% endcall %}

  {% call ui.card(flush=True) %}
    {% if page.items %}
      {% call lists.table(["Inspection", "Assigned to", "Due", "Completed"], "Scheduled inspections") %}
        {% for occurrence, resource, group in page.items %}
          <tr>
            <td class="title-cell">
              {% if occurrence.id in inspection_ids %}
                <a class="row-link" href="{{ records.inspection_url(inspection_ids[occurrence.id]) }}">{{ occurrence.template.name }}</a>
              {% else %}
                <span class="strong">{{ occurrence.template.name }}</span>
              {% endif %}
              <span class="caption">{{ occurrence.account.name|truncate(80) }}</span>
            </td>
            <td><div class="line-clamp">{{ records.assignee_name(resource, group) }}</div></td>
            <td class="nowrap">{{ occurrence.due_date|day }}</td>
            <td class="nowrap">
              {% if outcome == "missed" %}
                {{ ui.tag("Missed", "error", "alert-circle") }}
              {% else %}
                {{ occurrence.completed_at|date_time }}
              {% endif %}
            </td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% else %}
      {% set empty_titles = {"missed": "None were missed", "late": "None were late", "on_time": "None were on time"} %}
      {{ ui.empty_state("calendar", empty_titles[outcome], "Choose another tab, or a longer period, to see more.") }}
    {% endif %}
  {% endcall %}
{% endblock %}
