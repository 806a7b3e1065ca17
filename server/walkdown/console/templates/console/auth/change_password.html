{% extends "console/layout.html" %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/ui.html" as ui %}
{% set section = "password" %}

{% block title %}Change password{% endblock %}
{% block subtitle %}Signed in as {{ user.username }}{% endblock %}

{% block content %}
  {% call forms.form(class="stack narrow") %}
    {% call ui.card() %}
      {{ forms.field(form.current_password, autocomplete="current-password") }}
      {{ forms.field(form.new_password, hint=form.new_password.description, autocomplete="new-password") }}
      {{ forms.field(form.repeated_password, autocomplete="new-password") }}
      {% call ui.banner("primary") %}
        Other browsers are signed out. Your phone asks for the new password at its next sync, and keeps its work.
      {% endcall %}
      {{ forms.footer("Change password", url_for("console.dashboard.show_dashboard")) }}
    {% endcall %}
  {% endcall %}
{% endblock %}
