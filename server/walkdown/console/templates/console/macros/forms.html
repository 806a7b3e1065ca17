{% import "console/macros/ui.html" as ui %}

{# `guard` asks before unsaved input is left. A form with `data-public` is submitted without a session too. #}
{% macro form(action=None, multipart=False, guard=False, class="stack", attributes={}) -%}
  <form class="{{ class }}" method="post" novalidate{{ dict(attributes, action=action)|xmlattr }}
    {%- if multipart %} enctype="multipart/form-data"{% endif %}{% if guard %} data-guard{% endif %}>
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    {{ caller() }}
  </form>
{%- endmacro %}

{% macro messages(form_field, hint=None) -%}
  {% if form_field.errors %}
    <p class="field-error" id="{{ form_field.id }}-message">{{ ui.icon("alert-circle") }}{{ form_field.errors[0] }}</p>
  {% elif hint %}
    <p class="field-hint" id="{{ form_field.id }}-message">{{ hint }}</p>
  {% endif %}
{%- endmacro %}

{# Other keyword arguments become attributes of the input. #}
{% macro field(form_field, hint=None) -%}
  {% set attributes = dict(
    kwargs,
    aria_invalid="true" if form_field.errors else False,
    aria_describedby=form_field.id ~ "-message" if form_field.errors or hint else False,
  ) %}
  {% if form_field.type == "RadioField" %}
    <fieldset class="field">
      <legend class="field-label">{{ form_field.label.text }}</legend>
      <div class="segments">
        {% for option in form_field %}
          <label class="segment">{{ option(**attributes) }}{{ option.label.text }}</label>
        {% endfor %}
      </div>
      {{ messages(form_field, hint) }}
    </fieldset>
  {% elif form_field.type == "BooleanField" %}
    <div class="field">
      <label class="checkbox">{{ form_field(**attributes) }}{{ form_field.label.text }}</label>
      {{ messages(form_field, hint) }}
    </div>
  {% else %}
    <div class="field">
      {{ form_field.label(class="field-label") }}
      {{ form_field(class=form_field.css_class|default("input"), **attributes) }}
      {{ messages(form_field, hint) }}
    </div>
  {% endif %}
{%- endmacro %}

{% macro footer(submit_label, cancel_href=None) -%}
  <div class="form-footer">
    {{ ui.button("Cancel", "secondary", href=cancel_href) if cancel_href }}
    {{ ui.button(submit_label) }}
  </div>
{%- endmacro %}

{% macro post_button(action, label, variant="secondary", icon_name=None, small=False) -%}
  {% call form(action, class="") %}{{ ui.button(label, variant, icon_name, small=small) }}{% endcall %}
{%- endmacro %}

{# Opened by a button with the attribute data-open-dialog="<id>". #}
{% macro confirm_dialog(id, title, action, confirm_label, variant="danger") -%}
  {% set message = caller() %}
  <dialog class="dialog" id="{{ id }}" aria-labelledby="{{ id }}-title">
    {% call form(action) %}
      <h2 id="{{ id }}-title">{{ title }}</h2>
      <div class="muted">{{ message }}</div>
      <div class="form-footer">
        {{ ui.button("Cancel", "secondary", type="button", attributes={"data-close-dialog": ""}) }}
        {{ ui.button(confirm_label, variant) }}
      </div>
    {% endcall %}
  </dialog>
{%- endmacro %}
