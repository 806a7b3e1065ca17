{% extends "console/layout.html" %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "inspections" %}

{% block title %}Inspections{% endblock %}
{% block subtitle %}Completed in the field{% endblock %}

{% block actions %}
  {% if page.items %}
    {{ ui.button("Export inspections", "secondary", "download", build_list_url(".export_inspections")) }}
    {{ ui.button("Export answers", "secondary", "download", build_list_url(".export_answers")) }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if page.items or is_filtered %}
    {% call lists.filter_bar() %}
      {{ lists.search_field(request.args.q, "Search template, account or inspector") }}
      {{ lists.account_filter(account) }}
      {{ lists.select_filter("template", "Template", [("", "All templates")] + template_options, request.args.template) }}
      {{ lists.select_filter("result", "Result", [("", "Any result"), ("failed", "With failed answers"), ("passed", "No failed answers")], request.args.result) }}
      {{ records.period_filter(period_choice, "Any time") }}
      {% if failed_question_text %}<input type="hidden" name="question" value="{{ request.args.question }}">{% endif %}
    {% endcall %}
  {% endif %}
  {% if failed_question_text %}
    {% call ui.banner("primary") %}
      Showing inspections that failed “{{ failed_question_text }}” <a href="{{ build_list_url(question=None) }}">Show all</a>
    {% endcall %}
  {% endif %}

  {% call ui.card(flush=True) %}
    {% if page.items %}
      {% call lists.table(["Inspection", "Inspector", "Completed", "Failed answers", "Score"], "Inspections") %}
        {% for inspection in page.items %}
          <tr>
            <td class="title-cell">
              <a class="row-link" href="{{ records.inspection_url(inspection.id) }}">{{ inspection.template.name }}</a>
              <span class="caption">{{ inspection.account.name|truncate(80) }}</span>
            </td>
            <td>{{ inspection.inspector.display_name }}</td>
            <td class="nowrap">{{ inspection.completed_at|date_time }}</td>
            <td class="nowrap">
              {% if inspection.failed_answer_count %}
                <span class="text-error">{{ ui.icon("alert-circle") }} {{ inspection.failed_answer_count }} failed</span>
              {% else %}
                <span class="muted">None</span>
              {% endif %}
            </td>
            <td>{{ records.score_tag(inspection.score_percent) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% elif is_filtered %}
      {{ lists.no_match(url_for(".list_inspections")) }}
    {% else %}
      {{ ui.empty_state("clipboard", "No inspections yet", "Complete an inspection in the Walkdown app. Its report appears here when the phone syncs.") }}
    {% endif %}
  {% endcall %}
{% endblock %}
