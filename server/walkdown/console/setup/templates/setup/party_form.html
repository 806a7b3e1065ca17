{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "parties" %}

{% block title %}{{ party.name if party else "New interested party" }}{% endblock %}
{% block back %}{{ ui.back_link(build_return_url(".list_parties"), "Interested parties") }}{% endblock %}

{% block content %}
  <div class="columns form-columns">
    {% call ui.card() %}
      {% call setup.record_form(form) %}
        {{ forms.field(form.name, autocomplete="off", autofocus=not party) }}
        <div class="field-row">
          {{ forms.field(form.channel) }}
          <div class="when-email">{{ forms.field(form.email_address, type="email", autocomplete="off") }}</div>
          <div class="when-sms">{{ forms.field(form.phone_number, "Add the country code if your gateway needs it.", type="tel", autocomplete="off") }}</div>
        </div>
        {% if not tenant.sms_gateway_domain %}<div class="when-sms">{{ setup.missing_gateway_banner() }}</div>{% endif %}
        <hr class="divider">
        <fieldset class="field">
          <legend class="field-label">Send a notice when</legend>
          {{ forms.field(form.notify_on_inspection) }}
          {{ forms.field(form.notify_on_work_order) }}
        </fieldset>
        {{ forms.field(form.account_id, "Choose an account to send notices about that one only.", data_empty_label="All accounts") }}
        {{ forms.footer("Save party", build_return_url(".list_parties")) }}
      {% endcall %}
    {% endcall %}
    {% if party %}
      {{ setup.status_card(
        party.name,
        party.active,
        url_for(".change_status", party_id=party.id, active=not party.active),
        "An inactive party gets no new notices.",
      ) }}
    {% else %}
      {{ setup.notes_card("What they get", [
        "An email has the score and failed answers with the PDF report, or the resolution with photos.",
        "An SMS is a summary of up to 160 characters.",
        "After saving, use Send test to check that it arrives.",
      ]) }}
    {% endif %}
  </div>
{% endblock %}
