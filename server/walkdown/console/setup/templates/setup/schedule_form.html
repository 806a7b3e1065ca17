{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "schedules" %}

{% block title %}{{ schedule.template.name if schedule else "New schedule" }}{% endblock %}
{% block subtitle %}{{ "Changes apply from today. Completed inspections are kept." if schedule }}{% endblock %}
{% block back %}{{ ui.back_link(build_return_url(".list_schedules"), "Schedules") }}{% endblock %}
{% block scripts %}{{ ui.script("scheduleForm.js") if form.template_names }}{% endblock %}

{% macro add_accounts_button(label, group_id=None) %}
  {{ ui.button(label, "secondary", "add", type="button", small=True, attributes={"data-accounts-url": url_for(".list_accounts_to_add", group=group_id)}) }}
{% endmacro %}

{% macro schedule_form() %}
  {% call setup.record_form(form, attributes={"id": "schedule-form"}) %}
    {{ forms.field(form.template_id) }}
    <div class="field">
      {{ forms.field(form.account_ids) }}
      <div class="row account-sets" role="group" aria-label="Choose several at once">
        {{ add_accounts_button("All accounts") }}
        {% for summary in group_summaries if summary.account_count %}
          {{ add_accounts_button("%s (%s)"|format(summary.group.name|truncate(30), summary.account_count|number), summary.group.id) }}
        {% endfor %}
        {{ ui.button("Remove all", "ghost", type="button", small=True, attributes={"id": "remove-accounts"}) }}
      </div>
      <p class="field-error" id="account-sets-error" role="alert" hidden></p>
    </div>
    <hr class="divider">
    {{ forms.field(form.frequency) }}
    <fieldset class="field when-weekly">
      <legend class="field-label">{{ form.weekdays.label.text }}</legend>
      <div class="segments">
        {% for weekday in form.weekdays %}
          <label class="segment">{{ weekday(aria_describedby="weekdays-message" if form.weekdays.errors else False) }}{{ weekday.label.text }}</label>
        {% endfor %}
      </div>
      {{ forms.messages(form.weekdays) }}
    </fieldset>
    <div class="field-row">
      {{ forms.field(form.start_date, "Monthly and longer repeats keep this day.") }}
      {{ forms.field(form.assignee, "Everyone sees an unassigned inspection.") }}
    </div>
    {{ forms.footer("Save schedule", build_return_url(".list_schedules")) }}
  {% endcall %}
{% endmacro %}

{% block content %}
  {% if form.template_names %}
    <div class="columns form-columns">
      {% call ui.card() %}{{ schedule_form() }}{% endcall %}
      <div class="stack">
        {% call ui.card("Next due dates") %}
          <div class="stack due-dates" id="due-dates" aria-live="polite" data-url="{{ url_for('.preview_due_dates') }}">
            <p class="muted">Working out the dates…</p>
          </div>
        {% endcall %}
        {% if schedule %}
          {{ setup.status_card(
            "this schedule",
            schedule.active,
            url_for(".change_status", schedule_id=schedule.id, active=not schedule.active),
            "Phones don’t list an inactive schedule as due. Inspections that are already started still upload.",
          ) }}
        {% endif %}
      </div>
    </div>
  {% else %}
    {% call ui.card() %}
      {% call ui.empty_state("document-text", "Publish a template first", "A schedule repeats a template, and you have no active template yet.") %}
        {{ ui.button("Go to templates", "tonal", href=url_for("console.setup.templates.list_templates")) }}
      {% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
