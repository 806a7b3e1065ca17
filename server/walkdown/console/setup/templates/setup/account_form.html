{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "accounts" %}

{% block title %}{{ account.name if account else "New account" }}{% endblock %}
{% block back %}{{ ui.back_link(build_return_url(".list_accounts"), "Accounts") }}{% endblock %}

{% block content %}
  <div class="columns form-columns">
    {% call ui.card() %}
      {% call setup.record_form(form) %}
        {{ forms.field(form.name, autocomplete="off", autofocus=not account) }}
        <div class="field-row">
          {{ forms.field(form.code, "Unique. Imports match accounts by code.", autocomplete="off") }}
          {{ forms.field(form.group_id, "The team that looks after it.") }}
        </div>
        {{ forms.field(form.address, autocomplete="off") }}
        {{ forms.footer("Save account", build_return_url(".list_accounts")) }}
      {% endcall %}
    {% endcall %}
    {% if account %}
      {{ setup.status_card(
        account.name,
        account.active,
        url_for(".change_status", account_id=account.id, active=not account.active),
        "An inactive account can’t be chosen for new work, and its scheduled inspections stop. Its history is kept.",
      ) }}
    {% else %}
      {{ setup.notes_card("About accounts", [
        "An account is a building, a site or a client.",
        "Phones get it at their next sync, and can then inspect it offline.",
      ]) }}
    {% endif %}
  </div>
{% endblock %}
