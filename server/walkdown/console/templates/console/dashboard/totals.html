{% import "console/macros/ui.html" as ui %}

{% macro total(label, value, href) -%}
  <section class="card total" aria-label="{{ label }}">
    <h2 class="caption"><a class="row-link" href="{{ href }}">{{ label }}</a></h2>
    <p class="total-value">{{ value }}</p>
    {{ caller() }}
  </section>
{%- endmacro %}

{% set current, previous = dashboard.inspection_totals, dashboard.previous_inspection_totals %}
{% set inspections_url = build_list_url("console.inspections.list_inspections", period=period_choice.key) %}
{% set account_id = account.id if account else None %}

<div class="totals">
  {% call total("Inspections completed", current.inspection_count|number, inspections_url) %}
    {% set difference = current.inspection_count - previous.inspection_count %}
    {% if difference > 0 %}
      {{ ui.tag(difference|number ~ " more than the period before", "success") }}
    {% elif difference < 0 %}
      {{ ui.tag(difference|abs|number ~ " fewer than the period before", "warning") }}
    {% else %}
      {{ ui.tag("Same as the period before") }}
    {% endif %}
  {% endcall %}

  {% call total("Average score", "–" if current.average_score is none else current.average_score|score, inspections_url) %}
    {% if current.average_score is none or previous.average_score is none %}
      {{ ui.tag("Nothing to compare yet") }}
    {% elif current.average_score > previous.average_score %}
      {{ ui.tag("Up %.1f points"|format(current.average_score - previous.average_score), "success") }}
    {% elif current.average_score < previous.average_score %}
      {{ ui.tag("Down %.1f points"|format(previous.average_score - current.average_score), "error") }}
    {% else %}
      {{ ui.tag("Same as the period before") }}
    {% endif %}
  {% endcall %}

  {% set counts = dashboard.work_order_counts %}
  {% call total("Open work orders", counts["unfinished"]|number, url_for("console.work_orders.list_work_orders", account=account_id)) %}
    {{ ui.tag(counts["overdue"]|number ~ " overdue", "error") if counts["overdue"] else ui.tag("None overdue") }}
  {% endcall %}

  {% set closed_count, median_time = dashboard.closed_totals %}
  {% call total("Median time to close", median_time|duration if closed_count else "–", url_for("console.work_orders.list_work_orders", account=account_id, view="closed")) %}
    {{ ui.tag(closed_count|number ~ " closed") }}
  {% endcall %}
</div>
