{% extends "console/standalone.html" %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/ui.html" as ui %}

{% block title %}Sign in{% endblock %}

{% block content %}
  {% call ui.card() %}
    <div>
      <h1>Sign in</h1>
      <p class="muted">{{ tenant.name }}</p>
    </div>
    {% for message in form.form_errors %}
      {% call ui.banner("error") %}{{ message }}{% endcall %}
    {% endfor %}
    {% call forms.form(attributes={"data-public": ""}) %}
      {{ forms.field(form.username, autocomplete="username", autocapitalize="none", spellcheck="false", autofocus=not form.username.data) }}
      {{ forms.field(form.password, autocomplete="current-password", autofocus=form.form_errors|length > 0) }}
      {{ ui.button("Sign in") }}
    {% endcall %}
    <p class="caption">Forgotten your password? An admin of your organisation can set a new one.</p>
  {% endcall %}
{% endblock %}
