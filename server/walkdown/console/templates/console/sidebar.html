{% import "console/macros/forms.html" as forms %}
{% import "console/macros/ui.html" as ui %}

{% macro link(link_section, label, icon_name, endpoint) -%}
  <a class="sidebar-link" href="{{ url_for(endpoint) }}"{% if link_section == section %} aria-current="page"{% endif %}>
    {{- ui.icon(icon_name) }}{{ label -}}
  </a>
{%- endmacro %}

<aside class="sidebar" aria-label="Console">
  <div class="sidebar-content">
    <a class="brand" href="{{ url_for('console.dashboard.show_dashboard') }}" aria-label="Walkdown">{{ ui.logo(30) }}<span>Walkdown</span></a>
    <nav aria-label="Review">
      {{ link("dashboard", "Dashboard", "grid", "console.dashboard.show_dashboard") }}
      {{ link("inspections", "Inspections", "clipboard", "console.inspections.list_inspections") }}
      {{ link("work_orders", "Work orders", "build", "console.work_orders.list_work_orders") }}
      {{ link("notices", "Notices", "notifications", "console.notices.list_notices") }}
    </nav>
    {% if user.role == "admin" %}
      <nav aria-labelledby="setup-heading">
        <p class="sidebar-heading" id="setup-heading">Set up</p>
        {{ link("templates", "Templates", "document-text", "console.setup.templates.list_templates") }}
        {{ link("schedules", "Schedules", "calendar", "console.setup.schedules.list_schedules") }}
        {{ link("accounts", "Accounts", "business", "console.setup.accounts.list_accounts") }}
        {{ link("people", "People and groups", "people", "console.setup.people.list_people") }}
        {{ link("parties", "Interested parties", "mail", "console.setup.parties.list_parties") }}
        {{ link("settings", "Settings", "settings", "console.setup.settings.edit_settings") }}
      </nav>
    {% endif %}
    <div class="sidebar-footer">
      <div class="sidebar-user">
        {{ ui.avatar(user.display_name) }}
        <div class="grow">
          <p class="strong truncate">{{ user.display_name }}</p>
          <p class="caption">{{ user.role|capitalize }}</p>
        </div>
      </div>
      {{ link("password", "Change password", "lock-closed", "console.auth.change_password") }}
      {% call forms.form(url_for("console.auth.sign_out"), class="", attributes={"data-public": ""}) %}
        <button class="sidebar-link" type="submit">{{ ui.icon("log-out") }}Sign out</button>
      {% endcall %}
    </div>
  </div>
</aside>
