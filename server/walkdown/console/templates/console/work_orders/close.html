{% extends "console/layout.html" %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "work_orders" %}

{% block back %}{{ ui.back_link(records.work_order_url(work_order.id), work_order.display_number) }}{% endblock %}
{% block title %}Close work order{% endblock %}
{% block subtitle %}Interested parties are told that the work is done{% endblock %}

{% block content %}
  {% call forms.form(multipart=True, guard=True, class="stack narrow") %}
    {% include "console/work_orders/form_messages.html" %}
    {{ form.base_version }}
    {% call ui.card() %}
      <div class="row-between">
        {{ ui.icon_tile("build") }}
        <div class="grow">
          <p class="strong">{{ work_order.title }}</p>
          <p class="caption">{{ work_order.account.name }}{% if work_order.photos %} · {{ work_order.photos|length|count_of("photo") }} attached{% endif %}</p>
        </div>
      </div>
    {% endcall %}
    {% call ui.card() %}
      {{ forms.field(form.resolution, rows=5, autofocus=concurrent_history is undefined, placeholder="What was done?") }}
      {{ forms.field(form.photos, hint="A photo is optional, and it saves a second visit to check.", accept="image/jpeg,image/png,image/webp") }}
      {{ forms.footer("Close work order", records.work_order_url(work_order.id)) }}
    {% endcall %}
  {% endcall %}
{% endblock %}
