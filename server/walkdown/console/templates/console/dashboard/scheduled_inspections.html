{% import "console/macros/ui.html" as ui %}

{% set totals = dashboard.occurrence_totals %}
{% set due_count = totals|sum %}
{% set outcomes = [
  ("On time", "success", totals.on_time_count),
  ("Late", "warning", totals.late_count),
  ("Missed", "error", totals.missed_count),
] %}

{% call ui.card("Scheduled inspections") %}
  {% if due_count %}
    <svg class="bar bar-stacked" aria-hidden="true" viewBox="0 0 {{ due_count }} 1" preserveAspectRatio="none">
      {% for label, tone, count in outcomes %}
        <rect class="fill-{{ tone }}" x="{{ totals[:loop.index0]|sum }}" width="{{ count }}" height="1"/>
      {% endfor %}
    </svg>
    <dl class="outcomes">
      {% for label, tone, count in outcomes %}
        <div>
          <dt class="caption"><span class="dot fill-{{ tone }}"></span>{{ label }}</dt>
          <dd>{{ count|number }}</dd>
        </div>
      {% endfor %}
    </dl>
  {% else %}
    <p class="muted">None were due in this period.</p>
  {% endif %}
{% endcall %}
