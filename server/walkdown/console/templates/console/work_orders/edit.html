{% extends "console/layout.html" %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "work_orders" %}
{% if work_order %}
  {% set back_url, back_label = records.work_order_url(work_order.id), work_order.display_number %}
{% elif answer %}
  {% set back_url, back_label = records.inspection_url(answer.inspection_id) ~ "#question-" ~ (answer.position + 1), "Inspection" %}
{% else %}
  {% set back_url, back_label = build_return_url("console.work_orders.list_work_orders"), "Work orders" %}
{% endif %}

{% block back %}{{ ui.back_link(back_url, back_label) }}{% endblock %}
{% block title %}{{ "Edit work order" if work_order else "New work order" }}{% endblock %}
{% block subtitle %}Phones receive it at their next sync{% endblock %}

{% block content %}
  {% call forms.form(guard=True, class="stack narrow") %}
    {% include "console/work_orders/form_messages.html" %}
    {{ form.base_version }}
    {% call ui.card() %}
      {% if answer %}
        {% call ui.banner("primary") %}Linked to question {{ answer.position + 1 }} of {{ answer.inspection.template.name }}{% endcall %}
      {% endif %}
      {{ forms.field(form.title, autofocus=not work_order, autocomplete="off") }}
      {{ forms.field(form.description, rows=4) }}
      {{ forms.field(form.account_id) }}
      {{ forms.field(form.priority) }}
      <div class="field-row">
        {{ forms.field(form.due_date) }}
        {{ forms.field(form.assignee) }}
      </div>
      {{ forms.footer("Save changes" if work_order else "Create work order", back_url) }}
    {% endcall %}
  {% endcall %}
{% endblock %}
