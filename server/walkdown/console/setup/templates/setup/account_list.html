{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "setup/macros.html" as setup %}
{% set section = "accounts" %}

{% block title %}Accounts{% endblock %}
{% block subtitle %}The buildings and clients that you inspect{% endblock %}

{% block actions %}
  {{ ui.button("Import", "secondary", "cloud-upload", href=url_for("console.setup.account_import.choose_file")) }}
  {{ ui.button("New account", icon_name="add", href=url_for(".edit_account")) }}
{% endblock %}

{% block content %}
  {% set empty_state %}
    {% call ui.empty_state("business", "No accounts yet", "Every inspection and work order belongs to an account. Bring in your list from a spreadsheet, or add them one at a time.") %}
      {{ ui.button("Import a spreadsheet", "tonal", href=url_for("console.setup.account_import.choose_file")) }}
    {% endcall %}
  {% endset %}
  {% call(account) setup.record_list(page, query, "Accounts", ["Account", "Code", "Group", "Status"], "Search name, code or address", empty_state) %}
    {{ setup.name_cell(setup.record_icon("business", account.active), account.name, url_for(".edit_account", account_id=account.id), account.address) }}
    <td class="text-cell numeric">{{ account.code }}</td>
    {{ setup.optional_cell(account.group and account.group.name, "No group") }}
    <td>{{ setup.status_tag(account.active) }}</td>
  {% endcall %}
{% endblock %}
