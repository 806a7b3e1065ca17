{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}

{# Filters, table and pagination. The caller renders the cells of one item. #}
{% macro record_list(page, query, label, headings, search_placeholder, empty_state) -%}
  {% set render_cells = caller %}
  {% if page.total_count or query.is_filtered %}
    {% call lists.filter_bar() %}
      {{ lists.search_field(query.search_text, search_placeholder) }}
      {{ lists.select_filter("status", "Status", [("", "Any status"), ("active", "Active"), ("inactive", "Inactive")], request.args.status) }}
    {% endcall %}
  {% endif %}
  {% call ui.card(flush=True) %}
    {% if page.total_count %}
      {% call lists.table(headings, label) %}
        {% for item in page.items %}<tr>{{ render_cells(item) }}</tr>{% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% elif query.is_filtered %}
      {{ lists.no_match(request.path) }}
    {% else %}
      {{ empty_state }}
    {% endif %}
  {% endcall %}
{%- endmacro %}

{# The <form> of a RecordForm. Other keyword arguments are those of `forms.form`. #}
{% macro record_form(form) -%}
  {% set fields = caller() %}
  {% call forms.form(guard=True, **kwargs) %}
    {{ form.base_values }}
    {% if form.concurrent_changes %}
      <div role="alert">
        {% call ui.banner("warning", form.form_errors[0]) %}
          Your input is kept, but not saved yet. Check these new values, then save again.
        {% endcall %}
        {% for label, text in form.concurrent_changes.items() %}
          <p class="change">
            <span class="caption">{{ label.removesuffix(" (optional)") }}</span>
            <ins class="prose">{{ text|truncate(500) or "None" }}</ins>
          </p>
        {% endfor %}
      </div>
    {% endif %}
    {{ fields }}
  {% endcall %}
{%- endmacro %}

{% macro name_cell(icon, name, href, caption=None) -%}
  <td>
    <div class="name-cell">
      {{ icon }}
      <div class="grow">
        <a class="row-link" href="{{ href }}">{{ name }}</a>
        {% if caption %}<p class="caption line-clamp">{{ caption }}</p>{% endif %}
      </div>
    </div>
  </td>
{%- endmacro %}

{% macro record_icon(icon_name, is_active) -%}
  {{ ui.icon_tile(icon_name, "primary" if is_active else "neutral") }}
{%- endmacro %}

{% macro status_tag(is_active) -%}
  {{ ui.tag("Active", "success") if is_active else ui.tag("Inactive") }}
{%- endmacro %}

{% macro optional_cell(text, placeholder) -%}
  <td class="text-cell{{ ' muted' if not text }}"><div class="line-clamp">{{ text or placeholder }}</div></td>
{%- endmacro %}

{# `effect` says what deactivation does. `toggle_url` applies the opposite of `is_active`. #}
{% macro status_card(name, is_active, toggle_url, effect) -%}
  {% call ui.card("Status", action=status_tag(is_active)) %}
    <p class="muted">{{ effect }}</p>
    {% if is_active %}
      <div>{{ ui.button("Deactivate", "secondary", "pause-circle", type="button", attributes={"data-open-dialog": "deactivate"}) }}</div>
      {% call forms.confirm_dialog("deactivate", "Deactivate " ~ name ~ "?", toggle_url, "Deactivate") %}
        {{ effect }} You can reactivate at any time.
      {% endcall %}
    {% else %}
      {{ forms.post_button(toggle_url, "Reactivate", "tonal", "play-circle") }}
    {% endif %}
  {% endcall %}
{%- endmacro %}

{% macro notes_card(title, notes) -%}
  {% call ui.card(title) %}
    <ul class="notes">
      {% for note in notes %}<li>{{ ui.icon("checkmark-circle") }}<span class="grow">{{ note }}</span></li>{% endfor %}
    </ul>
  {% endcall %}
{%- endmacro %}

{% macro people_tabs(current_tab) -%}
  {{ ui.tabs([
    ("People", url_for("console.setup.people.list_people"), current_tab == "people"),
    ("Groups", url_for("console.setup.groups.list_groups"), current_tab == "groups"),
  ], "People and groups") }}
{%- endmacro %}

{% macro missing_gateway_banner() -%}
  {% call ui.banner("warning") %}
    SMS notices can’t be sent until you add an SMS gateway in
    <a href="{{ url_for('console.setup.settings.edit_settings') }}">Settings</a>.
  {% endcall %}
{%- endmacro %}
