{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "people" %}

{% block title %}{{ resource.name if resource else "New person" }}{% endblock %}
{% block back %}{{ ui.back_link(build_return_url(".list_people"), "People") }}{% endblock %}

{% block content %}
  <div class="columns form-columns">
    {% call ui.card() %}
      {% call setup.record_form(form) %}
        <div class="field-row">
          {{ forms.field(form.name, autocomplete="off", autofocus=not resource) }}
          {{ forms.field(form.group_id) }}
        </div>
        <hr class="divider">
        {% if not form.existing_user %}
          {{ forms.field(form.has_login, "Turn this off for a contractor who is assigned work but doesn’t use the app.") }}
        {% endif %}
        <div class="stack when-has-login">
          <div class="field-row">
            {{ forms.field(form.username, "Letter case doesn’t matter.", autocomplete="off", autocapitalize="none", spellcheck="false") }}
            {{ forms.field(
              form.password,
              "Setting one signs them out everywhere." if form.existing_user else password_hint,
              autocomplete="off", autocapitalize="none", spellcheck="false",
            ) }}
          </div>
          {{ forms.field(form.role) }}
        </div>
        {{ forms.footer("Save person", build_return_url(".list_people")) }}
      {% endcall %}
    {% endcall %}
    <div class="stack">
      {% if is_last_admin %}
        {% call ui.card("Status", action=setup.status_tag(True)) %}
          <p class="muted">The only admin can’t be deactivated or given another role. Make someone else an admin first.</p>
        {% endcall %}
      {% elif resource %}
        {{ setup.status_card(
          resource.name,
          resource.active,
          url_for(".change_status", resource_id=resource.id, active=not resource.active),
          "An inactive person can’t sign in, sync or be given new work. Their past work is kept.",
        ) }}
      {% endif %}
      {{ setup.notes_card("Roles", [
        "Field workers use the app, with the host name " ~ request.host ~ ".",
        "Supervisors also review and manage work in this console.",
        "Admins also change everything under Set up.",
      ]) }}
    </div>
  </div>
{% endblock %}
