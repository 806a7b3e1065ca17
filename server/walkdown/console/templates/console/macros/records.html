{# Parts that several review pages show. #}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/ui.html" as ui %}

{% macro inspection_url(inspection_id) -%}
  {{ url_for("console.inspections.show_report", inspection_id=inspection_id) }}
{%- endmacro %}

{% macro work_order_url(work_order_id) -%}
  {{ url_for("console.work_order_page.show_work_order", work_order_id=work_order_id) }}
{%- endmacro %}

{% macro new_work_order_button(account=None) -%}
  {{ ui.button("New work order", icon_name="add", href=url_for("console.work_order_editing.create_work_order", account=account.id if account else None)) }}
{%- endmacro %}

{% macro score_tag(score_percent) -%}
  {{ ui.tag(score_percent|score, score_percent|score_tone) }}
{%- endmacro %}

{% macro score_bar(score_percent) -%}
  <svg class="bar" aria-hidden="true"><rect class="fill-{{ score_percent|score_tone }}" width="{{ score_percent or 0 }}%" height="100%" rx="3"/></svg>
{%- endmacro %}

{% macro priority_tag(priority) -%}
  {% set tone, icon_name = {
    "low": ("neutral", "arrow-down"),
    "normal": ("neutral", "remove"),
    "high": ("warning", "arrow-up"),
    "urgent": ("error", "flame"),
  }[priority] %}
  {{ ui.tag(priority|capitalize, tone, icon_name) }}
{%- endmacro %}

{% macro status_tag(status) -%}
  {{ ui.tag(status|status_label, {"open": "neutral", "inProgress": "primary", "completed": "success"}[status]) }}
{%- endmacro %}

{% macro due_date(work_order, today) -%}
  {% if not work_order.due_date %}
    <span class="muted">No date</span>
  {% elif work_order.status == "completed" or work_order.due_date > today %}
    {{ work_order.due_date|day }}
  {% elif work_order.due_date == today %}
    <span class="text-warning">Due today</span>
  {% else %}
    <span class="text-error">{{ work_order.due_date|day }} <span class="overdue-label">Overdue</span></span>
  {% endif %}
{%- endmacro %}

{% macro assignee_name(resource, group) -%}
  {% if resource %}
    {{ resource.name }}
  {% elif group %}
    {{ group.name }} (group)
  {% else %}
    <span class="muted">Unassigned</span>
  {% endif %}
{%- endmacro %}

{% macro period_filter(period_choice, empty_label=None) -%}
  {% set empty_options = [("", empty_label)] if empty_label else [] %}
  {{ lists.select_filter("period", "Period", empty_options + period_labels.items()|list, period_choice.key if period_choice) }}
  {% if period_choice and period_choice.key == "custom" %}
    <div class="row">
      <label class="chip date-filter">From <input type="date" name="from" value="{{ period_choice.period.first_day }}"></label>
      <label class="chip date-filter">To <input type="date" name="to" value="{{ period_choice.period.last_day }}"></label>
      {{ ui.button("Apply dates", "tonal", small=True) }}
    </div>
  {% endif %}
{%- endmacro %}

{% macro photo_links(photos, caption) -%}
  {% for photo in photos %}
    <a class="photo" href="{{ url_for('console.photos.show_photo', photo_id=photo.id) }}" data-caption="{{ photo.taken_at|date_time }} · {{ caption }}">
      <img src="{{ url_for('console.photos.show_photo', photo_id=photo.id, size='thumbnail') }}" alt="Photo {{ loop.index }}: {{ caption|truncate(120) }}" loading="lazy">
    </a>
  {% endfor %}
{%- endmacro %}

{% macro photo_viewer() -%}
  <dialog class="dialog photo-viewer" id="photo-viewer" aria-label="Photo viewer">
    <div class="row-between">
      <p class="grow strong truncate" data-caption></p>
      <p class="caption nowrap" data-position aria-live="polite"></p>
      {{ ui.icon_button("chevron-back", "Previous photo", attributes={"data-step": -1}) }}
      {{ ui.icon_button("chevron-forward", "Next photo", attributes={"data-step": 1}) }}
      {{ ui.icon_button("close", "Close", attributes={"data-close-dialog": "", "autofocus": ""}) }}
    </div>
    <img alt="">
  </dialog>
{%- endmacro %}

{% macro history(entries) -%}
  <ol class="timeline">
    {% for entry in entries %}
      <li>
        <p><span class="strong">{{ entry.author_name }}</span> {{ entry.action }} it</p>
        <p class="caption">{{ entry.created_at|date_time }} · {{ "in the console" if entry.is_from_console else "on a phone" }}</p>
        {% for label, change in entry.changes_by_label.items() %}
          <p class="change">
            <span class="caption">{{ label }}</span>
            {% if change.old_text %}<del class="muted prose">{{ change.old_text }}</del>{% endif %}
            <ins class="prose">{{ change.new_text or "None" }}</ins>
          </p>
        {% endfor %}
      </li>
    {% endfor %}
  </ol>
{%- endmacro %}
