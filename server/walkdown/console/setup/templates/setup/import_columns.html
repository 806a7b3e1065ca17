{% extends "setup/import_layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/lists.html" as lists %}
{% set step_number = 2 %}

{% macro column_match(field) %}
  {% set selected_index = choices.mapping.column_indexes.get(field.key) %}
  {% set is_missing = has_errors and field.is_required and selected_index is none %}
  <li class="column-match">
    <div class="row">
      <label class="strong" for="column-{{ field.key }}">{{ field.label }}</label>
      {{ ui.tag("Needed", "primary") if field.is_required }}
    </div>
    <select class="input" id="column-{{ field.key }}" name="{{ field.key }}" aria-describedby="samples-{{ field.key }}"{% if is_missing %} aria-invalid="true"{% endif %}>
      <option value="">{{ "Choose a column" if field.is_required else "Don’t import" }}</option>
      {% for column in columns %}
        <option value="{{ column.index }}" data-samples="{{ column.sample_cells|map('truncate', 60)|join(' · ') or 'Empty in the first rows' }}"{{ " selected" if column.index == selected_index }}>{{ column.title|truncate(60) }}</option>
      {% endfor %}
    </select>
    <div class="grow" id="samples-{{ field.key }}">
      {% if is_missing %}<p class="field-error">{{ ui.icon("alert-circle") }}Choose the column that holds the {{ field.label|lower }}.</p>{% endif %}
      <p class="muted truncate" data-samples-output></p>
    </div>
  </li>
{% endmacro %}

{% block content %}
  {% set step_url = url_for(".match_columns", upload_id=choices.upload.id) %}
  <div class="row">
    {% if choices.upload.sheets|length > 1 %}
      <form class="row" action="{{ step_url }}" data-auto-submit>
        <label class="muted" for="sheet">Sheet</label>
        <select class="chip" id="sheet" name="sheet">
          {% for sheet in choices.upload.sheets %}
            <option value="{{ loop.index0 }}"{{ " selected" if loop.index0 == choices.sheet_index }}>{{ sheet.name }}</option>
          {% endfor %}
        </select>
      </form>
    {% endif %}
    <form class="row" action="{{ step_url }}" data-auto-submit>
      <input type="hidden" name="sheet" value="{{ choices.sheet_index }}">
      <label class="muted" for="header">Headings are in</label>
      <select class="chip" id="header" name="header">
        <option value="0">No row</option>
        {% for row_number, cells in header_candidates.items() %}
          <option value="{{ row_number }}"{{ " selected" if row_number == choices.mapping.header_row_number }}>Row {{ row_number }}: {{ cells|select|join(", ")|truncate(50, True) }}</option>
        {% endfor %}
      </select>
    </form>
  </div>

  <form class="card card-flush" action="{{ url_for('.preview_import', upload_id=choices.upload.id) }}">
    <input type="hidden" name="sheet" value="{{ choices.sheet_index }}">
    <input type="hidden" name="header" value="{{ choices.mapping.header_row_number }}">
    <div class="column-match column-match-heading caption" aria-hidden="true">
      <span>In Walkdown</span><span>Column in your file</span><span>First values</span>
    </div>
    <ul class="column-matches">{% for field in kind.fields %}{{ column_match(field) }}{% endfor %}</ul>
    <div class="form-footer card-footer">
      {{ ui.button("Choose another file", "secondary", href=url_for(".choose_file")) }}
      {{ ui.button("Check rows") }}
    </div>
  </form>
{% endblock %}
