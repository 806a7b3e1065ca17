{% if due_dates %}
  <p class="muted">{{ description }}</p>
  <ol class="item-list">
    {% for due_date in due_dates %}
      {% set day_count = (due_date - tenant.today).days %}
      <li>
        <span class="caption due-weekday">{{ due_date.strftime("%a") }}</span>
        <span class="grow strong">{{ format_day(due_date) }}</span>
        <span class="caption">{{ {0: "Today", 1: "Tomorrow"}.get(day_count, "In " ~ day_count|count_of("day")) }}</span>
      </li>
    {% endfor %}
  </ol>
{% else %}
  <p class="muted">Choose the days and a start date to see when it’s due.</p>
{% endif %}
