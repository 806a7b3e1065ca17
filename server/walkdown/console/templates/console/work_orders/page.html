{% extends "console/layout.html" %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "work_orders" %}
{% set is_closed = work_order.status == "completed" %}

{% block back %}{{ ui.back_link(build_return_url("console.work_orders.list_work_orders"), "Work orders") }}{% endblock %}
{% block title %}{{ work_order.title }}{% endblock %}
{% block subtitle %}{{ work_order.display_number }} · {{ work_order.account.name }}{% endblock %}

{% block actions %}
  {{ ui.button("Edit", "secondary", "create", url_for("console.work_order_editing.edit_work_order", work_order_id=work_order.id)) }}
  {% if is_closed %}
    {{ ui.button("Reopen", "secondary", "arrow-undo", type="button", attributes={"data-open-dialog": "reopen"}) }}
    {% call forms.confirm_dialog("reopen", "Reopen " ~ work_order.display_number ~ "?", url_for(".reopen_work_order", work_order_id=work_order.id), "Reopen work order", "primary") %}
      It returns to your team’s phones as open. Its resolution stays in the history.
      <input type="hidden" name="base_version" value="{{ work_order.version }}">
    {% endcall %}
  {% else %}
    {{ ui.button("Close work order", "primary", "checkmark-circle", url_for("console.work_order_editing.close_work_order", work_order_id=work_order.id)) }}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="columns work-order-columns">
    <div class="stack">
      {% include "console/work_orders/details.html" %}

      {% call ui.card("Photos") %}
        <div class="photos">
          {{ records.photo_links(work_order.photos, work_order.title) }}
          {% call forms.form(url_for(".add_photos", work_order_id=work_order.id), multipart=True, attributes={"data-auto-submit": ""}) %}
            <label class="photo photo-input">
              {{ ui.icon("camera") }}Add photos
              <input class="visually-hidden" type="file" name="photos" accept="image/jpeg,image/png,image/webp" multiple>
            </label>
          {% endcall %}
        </div>
      {% endcall %}

      {% call ui.card("Comments") %}
        {% for comment in work_order.comments %}
          <article class="comment">
            {{ ui.avatar(comment.author.display_name) }}
            <div class="grow">
              <p><span class="strong">{{ comment.author.display_name }}</span> <span class="caption">· {{ comment.created_at|date_time }}</span></p>
              <p class="prose">{{ comment.body }}</p>
            </div>
          </article>
        {% endfor %}
        {% call forms.form("#add-comment", guard=True, attributes={"id": "add-comment"}) %}
          {{ forms.field(form.body, rows=2, placeholder="Your team sees this in the app") }}
          <p>{{ ui.button("Post comment", "tonal", "send", small=True) }}</p>
        {% endcall %}
      {% endcall %}
    </div>

    <div class="stack">
      {% if not is_closed %}
        {% call ui.card() %}
          {% call forms.form(url_for(".assign_work_order", work_order_id=work_order.id), class="inline-form") %}
            <input type="hidden" name="base_version" value="{{ work_order.version }}">
            {{ forms.field(assign_form.assignee) }}
            {{ ui.button("Assign", "tonal") }}
          {% endcall %}
        {% endcall %}
      {% endif %}
      {% if history %}
        {% call ui.card("History") %}{{ records.history(history) }}{% endcall %}
      {% endif %}
    </div>
  </div>
  {{ records.photo_viewer() }}
{% endblock %}
