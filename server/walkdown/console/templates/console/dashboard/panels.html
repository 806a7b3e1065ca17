{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}

{% set inspections_endpoint = "console.inspections.list_inspections" %}

{% macro empty_panel(icon_name, text) -%}
  <div class="empty-panel">{{ ui.icon_tile(icon_name, "neutral") }}<p class="muted">{{ text }}</p></div>
{%- endmacro %}

{% if not dashboard.recent_activity and not account and user.role == "admin" %}
  {% include "console/dashboard/first_steps.html" %}
{% endif %}
{% include "console/dashboard/totals.html" %}

<div class="panels">
  {% set trend = dashboard.score_trend %}
  {% call ui.card("Average score by " ~ trend.unit) %}
    {% if trend.points %}
      <div class="chart"><canvas aria-hidden="true"></canvas></div>
      {# The chart's data, and its text alternative. #}
      <ul class="visually-hidden">
        {% for first_day, average_score in trend.points %}
          {% set label = first_day.strftime("%b %Y") if trend.unit == "month" else first_day|day_without_year %}
          <li data-label="{{ label }}" data-score="{{ average_score|tojson }}">{{ label }}: {{ average_score|score }}</li>
        {% endfor %}
      </ul>
    {% else %}
      {{ empty_panel("trending-up", "No scored inspections in this period.") }}
    {% endif %}
  {% endcall %}

  {% call ui.card("Lowest-scoring accounts") %}
    {% if dashboard.lowest_scoring_accounts %}
      <ol class="score-list">
        {% for row in dashboard.lowest_scoring_accounts %}
          <li>
            <a class="row-link truncate" href="{{ build_list_url(inspections_endpoint, period=period_choice.key, account=row.account_id) }}">{{ row.account_name }}</a>
            <span class="strong">{{ row.average_score|score }}</span>
            {{ records.score_bar(row.average_score) }}
          </li>
        {% endfor %}
      </ol>
    {% else %}
      {{ empty_panel("business", "Accounts are ranked once they have a score.") }}
    {% endif %}
  {% endcall %}

  {% call ui.card("Just in from the field") %}
    {% if dashboard.recent_activity %}
      <ol class="item-list">
        {% for received_at, inspection, work_order in dashboard.recent_activity %}
          <li>
            {% if inspection %}
              {{ ui.icon_tile("clipboard") }}
              <div class="grow">
                <p class="truncate"><a class="row-link" href="{{ records.inspection_url(inspection.id) }}">{{ inspection.template.name }}</a></p>
                <p class="caption">{{ inspection.account.name|truncate(60) }} · {{ received_at|relative_time }}</p>
              </div>
              {{ records.score_tag(inspection.score_percent) }}
            {% else %}
              {% set is_closed = work_order.status == "completed" %}
              {{ ui.icon_tile("checkmark", "success") if is_closed else ui.icon_tile("build") }}
              <div class="grow">
                <p class="truncate"><a class="row-link" href="{{ records.work_order_url(work_order.id) }}">{{ work_order.display_number }} {{ work_order.title }}</a></p>
                <p class="caption">{{ work_order.account.name|truncate(60) }} · {{ received_at|relative_time }}</p>
              </div>
              {{ records.priority_tag(work_order.priority) if work_order.status == "open" else records.status_tag(work_order.status) }}
            {% endif %}
          </li>
        {% endfor %}
      </ol>
    {% else %}
      {{ empty_panel("phone-portrait", "Work appears here the moment a phone syncs.") }}
    {% endif %}
  {% endcall %}

  <div class="stack">
    {% call ui.card("Most failed questions") %}
      {% if dashboard.most_failed_questions %}
        <ol class="item-list">
          {% for row in dashboard.most_failed_questions %}
            <li>
              <div class="grow">
                <a class="row-link line-clamp" href="{{ build_list_url(inspections_endpoint, period=period_choice.key, template=row.template_id, question=row.question_id) }}">{{ row.question_text }}</a>
                <p class="caption truncate">{{ row.template_name }}</p>
              </div>
              {{ ui.tag(row.failed_count|number ~ " of " ~ row.answer_count|number, "error") }}
            </li>
          {% endfor %}
        </ol>
      {% else %}
        {{ empty_panel("checkmark-done", "No failed answers in this period.") }}
      {% endif %}
    {% endcall %}
    {% include "console/dashboard/scheduled_inspections.html" %}
  </div>
</div>
