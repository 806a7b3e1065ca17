{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "setup/macros.html" as setup %}
{% set section = "schedules" %}

{% block title %}Schedules{% endblock %}
{% block subtitle %}Recurring inspections that phones list as due, even offline{% endblock %}
{% block actions %}{{ ui.button("New schedule", icon_name="add", href=url_for(".edit_schedule")) }}{% endblock %}

{% block content %}
  {% set empty_state %}
    {% call ui.empty_state("calendar", "No schedules yet", "Repeat a template daily, weekly, monthly, quarterly or yearly. Inspectors see what is due, and you see what was missed.") %}
      {{ ui.button("Schedule an inspection", "tonal", href=url_for(".edit_schedule")) }}
    {% endcall %}
  {% endset %}
  {% call(row) setup.record_list(page, query, "Schedules", ["Inspection", "Repeats", "Assigned to", "Status"], "Search by template", empty_state) %}
    {% set schedule, first_account_name = row %}
    {% set other_account_count = schedule.account_ids|length - 1 %}
    {% set assignee = schedule.assignee_resource or schedule.assignee_group %}
    {{ setup.name_cell(
      setup.record_icon("calendar", schedule.active),
      schedule.template.name,
      url_for(".edit_schedule", schedule_id=schedule.id),
      first_account_name ~ (" and %d more"|format(other_account_count) if other_account_count else ""),
    ) }}
    <td class="text-cell">
      {{ schedule|recurrence_text }}
      {% if schedule.active and schedule.template.active %}
        {% set due_date = schedule|next_due_date %}
        <span class="caption">{{ "Due today" if due_date == tenant.today else "Next due " ~ due_date|day }}</span>
      {% endif %}
    </td>
    {{ setup.optional_cell(assignee and assignee.name, "Unassigned") }}
    <td>
      {% if schedule.active and not schedule.template.active %}
        {{ ui.tag("Template inactive", "warning") }}
      {% elif schedule.active and assignee and not assignee.active %}
        {{ ui.tag("Assignee inactive", "warning") }}
      {% else %}
        {{ setup.status_tag(schedule.active) }}
      {% endif %}
    </td>
  {% endcall %}
{% endblock %}
