{% extends "console/layout.html" %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "dashboard" %}

{% block head %}{{ ui.script("dashboard.js") }}{% endblock %}
{% block title %}Dashboard{% endblock %}
{% block subtitle %}{{ tenant.name }}{% endblock %}

{% block filters %}
  {% call lists.filter_bar() %}
    <span class="tag tone-neutral live-status" id="live-status" aria-live="polite">Connecting</span>
    {{ lists.account_filter(account) }}
    {{ records.period_filter(period_choice) }}
  {% endcall %}
{% endblock %}
{% block actions %}{{ records.new_work_order_button(account) }}{% endblock %}

{% block content %}
  <div class="stack" id="dashboard-panels" data-url="{{ build_list_url('.show_panels') }}">
    {% include "console/dashboard/panels.html" %}
  </div>
{% endblock %}
