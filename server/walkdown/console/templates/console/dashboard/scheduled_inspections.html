{% import "console/macros/ui.html" as ui %}
{% set counts = dashboard.occurrence_counts %}
{% set due_count = counts.values()|sum %}
{% set outcomes = [("on_time", "On time", "success"), ("late", "Late", "warning"), ("missed", "Missed", "error")] %}
{% call ui.card("Scheduled inspections") %}
  {% if due_count %}
    <svg class="bar bar-stacked" aria-hidden="true" viewBox="0 0 {{ due_count }} 1" preserveAspectRatio="none">
      {% set bar = namespace(width=0) %}
      {% for outcome, label, tone in outcomes %}
        <rect class="fill-{{ tone }}" x="{{ bar.width }}" width="{{ counts[outcome] }}" height="1"/>
        {% set bar.width = bar.width + counts[outcome] %}
      {% endfor %}
    </svg>
    <ul class="outcomes">
      {% for outcome, label, tone in outcomes %}
        <li>
          <a class="outcome" href="{{ build_list_url('console.occurrences.list_occurrences', outcome=outcome) }}">
            <span class="caption"><span class="dot fill-{{ tone }}"></span>{{ label }}</span>
            {{ counts[outcome]|number }}
          </a>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    <p class="muted">None were due in this period.</p>
  {% endif %}
{% endcall %}
