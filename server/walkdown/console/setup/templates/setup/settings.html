{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "settings" %}

{% macro settings_group(title, description) %}
  <section class="settings-group">
    <div>
      <h2>{{ title }}</h2>
      <p class="muted">{{ description }}</p>
    </div>
    <div class="stack">{{ caller() }}</div>
  </section>
  <hr class="divider">
{% endmacro %}

{% block title %}Settings{% endblock %}
{% block subtitle %}{{ tenant.host_name }}{% endblock %}

{% block content %}
  {% call setup.record_form(form, class="card settings") %}
    {% call settings_group("Organisation", "The name appears in the app, reports and notices.") %}
      {{ forms.field(form.name) }}
      {{ forms.field(form.time_zone, "Decides when a scheduled day starts, and the times in reports.") }}
    {% endcall %}
    {% call settings_group("In the app", "Behind “Contact us” and “User survey” on the More tab.") %}
      {{ forms.field(form.support_email, type="email") }}
      {{ forms.field(form.survey_url, type="url", placeholder="https://") }}
    {% endcall %}
    {% call settings_group("SMS notices", "Sent as email through your provider’s email-to-SMS gateway.") %}
      {{ forms.field(form.sms_gateway_domain, "With sms.example.com, a notice goes to 5551234567@sms.example.com.", autocapitalize="none", spellcheck="false") }}
    {% endcall %}
    {{ forms.footer("Save settings") }}
  {% endcall %}
{% endblock %}
