{% extends "setup/import_layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
{% set step_number = 3 %}
{% set max_listed_row_count = 100 %}

{% macro truncation_note(total_count, noun) %}
  {% if total_count > max_listed_row_count %}
    <p class="card-footer caption">Showing the first {{ max_listed_row_count }} of {{ total_count|count_of(noun) }}.</p>
  {% endif %}
{% endmacro %}

{% macro error_table() %}
  {% call lists.table(["Row", "Problem", "In your file"], "Rows with problems") %}
    {% for error in parsed.errors[:max_listed_row_count] %}
      <tr>
        <td class="row-number">{{ error.record.row_number }}</td>
        <td class="text-cell text-error">{{ error.message|truncate(240) }}</td>
        <td class="text-cell muted">{{ error.record.cells.values()|select|map("truncate", 60, True)|join(" · ") }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
  {{ truncation_note(parsed.errors|length, "problem") }}
{% endmacro %}

{% block content %}
  {% set back_button = ui.button("Change columns", "secondary", href=choices.columns_step_url) %}
  {% if parsed.errors %}
    <div class="card import-summary">
      {{ ui.icon_tile("alert-circle", "error") }}
      <div class="grow">
        <h2>{{ parsed.errors|length|count_of("row has", "rows have") }} a problem</h2>
        <p class="muted">Nothing is imported until every row is right. Fix your file and choose it again.</p>
      </div>
      <div class="row">{{ back_button }}{{ ui.button("Choose the fixed file", href=url_for(".choose_file")) }}</div>
    </div>
    {% call ui.card(flush=True) %}{{ error_table() }}{% endcall %}
  {% elif parsed.rows %}
    {% set listed_rows = (parsed.rows.items()|list)[:max_listed_row_count] %}
    <div class="card import-summary">
      {{ ui.icon_tile("checkmark", "success") }}
      <div class="grow">
        <h2>{{ parsed.rows|length|count_of("row is", "rows are") }} ready</h2>
        <p class="muted">{% block summary %}{% endblock %}</p>
      </div>
      {% call forms.form(class="row") %}{{ back_button }}{{ ui.button("Import " ~ parsed.rows|length|count_of(row_noun)) }}{% endcall %}
    </div>
    <div class="card card-flush">
      {% block row_table scoped %}{% endblock %}
      {{ truncation_note(parsed.rows|length, "row") }}
    </div>
  {% else %}
    {% call ui.card() %}
      {% call ui.empty_state("grid", "No rows to import", "The columns that you matched have nothing under their headings.") %}{{ back_button }}{% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
