{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "parties" %}

{% block title %}Interested parties{% endblock %}
{% block subtitle %}Who hears by email or SMS when work is completed{% endblock %}
{% block actions %}{{ ui.button("New party", icon_name="add", href=url_for(".edit_party")) }}{% endblock %}

{% block content %}
  {% if not tenant.sms_gateway_domain and page.items|selectattr("active")|selectattr("channel", "eq", "sms")|list %}
    {{ setup.missing_gateway_banner() }}
  {% endif %}
  {% set empty_state %}
    {% call ui.empty_state("mail", "No interested parties yet", "Add a manager or a client, and they get a notice as soon as finished work reaches the site. They don’t need to sign in.") %}
      {{ ui.button("Add a party", "tonal", href=url_for(".edit_party")) }}
    {% endcall %}
  {% endset %}
  {% call(party) setup.record_list(page, query, "Interested parties", ["Party", "Told about", "Status", ""], "Search name or address", empty_state) %}
    {{ setup.name_cell(
      setup.record_icon("chatbubble" if party.channel == "sms" else "mail", party.active),
      party.name,
      url_for(".edit_party", party_id=party.id),
      party.address,
    ) }}
    <td class="text-cell">
      {{ ["inspections" if party.notify_on_inspection, "work orders" if party.notify_on_work_order]|select|join(" and ")|capitalize }}
      <span class="caption">{{ party.account.name|truncate(80) if party.account else "All accounts" }}</span>
    </td>
    <td>{{ setup.status_tag(party.active) }}</td>
    <td class="actions">{{ forms.post_button(url_for(".send_test", party_id=party.id), "Send test", icon_name="paper-plane", small=True) }}</td>
  {% endcall %}
{% endblock %}
