{% import "console/macros/ui.html" as ui %}

{% macro filter_bar() -%}
  <form class="row" method="get" role="search" data-auto-submit>
    {{ caller() }}
    {# Enter submits a form with several text inputs only when it has a submit button. #}
    <button type="submit" hidden>Apply filters</button>
  </form>
{%- endmacro %}

{% macro search_field(value, placeholder) -%}
  <label class="chip search-field">
    {{ ui.icon("search") }}
    <input type="search" name="q" value="{{ value or '' }}" placeholder="{{ placeholder }}" aria-label="{{ placeholder }}">
  </label>
{%- endmacro %}

{% macro select_filter(name, label, options, selected) -%}
  <select class="chip" name="{{ name }}" aria-label="{{ label }}">
    {% for value, text in options %}
      <option value="{{ value }}"{{ " selected" if value|string == selected|string }}>{{ text }}</option>
    {% endfor %}
  </select>
{%- endmacro %}

{% macro account_filter(account) -%}
  <select class="account-chooser account-filter" name="account" aria-label="Account" data-empty-label="All accounts"
    data-search-url="{{ url_for('console.account_search.search_accounts', scope='all') }}">
    {% if account %}<option value="{{ account.id }}" data-code="{{ account.code }}" selected>{{ account.name }}</option>{% endif %}
  </select>
{%- endmacro %}

{# An empty heading marks the column of row actions. #}
{% macro table(headings, label) -%}
  <div class="table-scroll" tabindex="0" role="group" aria-label="{{ label }} table">
    <table class="table">
      <caption class="visually-hidden">{{ label }}</caption>
      <thead>
        <tr>
          {% for heading in headings %}
            <th scope="col">{% if heading %}{{ heading }}{% else %}<span class="visually-hidden">Actions</span>{% endif %}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{%- endmacro %}

{% macro page_button(label, page_number, is_enabled) -%}
  {% if is_enabled %}
    {{ ui.button(label, "secondary", href=build_list_url(page=page_number), small=True) }}
  {% else %}
    {{ ui.button(label, "secondary", type="button", small=True, attributes={"disabled": ""}) }}
  {% endif %}
{%- endmacro %}

{% macro pagination(page) -%}
  <nav class="pagination row-between" aria-label="Pages">
    <p class="caption">{{ page.first_index|number }}–{{ page.last_index|number }} of {{ page.total_count|number }}</p>
    {% if page.page_count > 1 %}
      <div class="row">
        <p class="caption">Page {{ page.number|number }} of {{ page.page_count|number }}</p>
        {{ page_button("Previous", page.number - 1, page.number > 1) }}
        {{ page_button("Next", page.number + 1, page.number < page.page_count) }}
      </div>
    {% endif %}
  </nav>
{%- endmacro %}

{% macro no_match(clear_href) -%}
  {% call ui.empty_state("search", "Nothing matches", "Check the spelling, or clear the filters to see everything.") %}
    {{ ui.button("Clear filters", "tonal", href=clear_href) }}
  {% endcall %}
{%- endmacro %}

{# `argument_name` is that of `count_tabs`, whose "all" tab has `match_count` rows. #}
{% macro no_match_in_tab(argument_name, match_count) -%}
  {% call ui.empty_state("search", "Nothing matches in this tab", "The other tabs have " ~ match_count|count_of("match", "matches") ~ ".") %}
    {{ ui.button("Show all matches", "tonal", href=build_list_url(**{argument_name: "all"})) }}
  {% endcall %}
{%- endmacro %}

{# Tabs that set one query string argument and keep the others. #}
{% macro count_tabs(argument_name, current_value, counts_by_value, labels_by_value) -%}
  <nav class="tabs" aria-label="Status">
    {% for value, label in labels_by_value.items() %}
      <a class="tab" href="{{ build_list_url(**{argument_name: value}) }}"{% if value == current_value %} aria-current="page"{% endif %}>
        {{- label }} <span class="tab-count">{{ counts_by_value[value]|number }}</span></a>
    {% endfor %}
  </nav>
{%- endmacro %}
