{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "people" %}

{% block title %}{{ group.name if group else "New group" }}{% endblock %}
{% block back %}{{ ui.back_link(url_for(".list_groups"), "Groups") }}{% endblock %}

{% block content %}
  <div class="columns form-columns">
    <div class="stack">
      {% call ui.card() %}
        {% call setup.record_form(form) %}
          {{ forms.field(form.name, autocomplete="off", autofocus=not group) }}
          {{ forms.footer("Save group", url_for(".list_groups")) }}
        {% endcall %}
      {% endcall %}
      {% if group %}
        {% call ui.card("Members") %}
          <p class="muted">{{ "Nobody yet." if not members }} To add or remove a member, choose the group on that person’s page.</p>
          {% if members %}
            <ul class="item-list">
              {% for member in members %}
                <li>
                  {{ ui.avatar(member.name) }}
                  <a class="row-link" href="{{ url_for('console.setup.people.edit_person', resource_id=member.id) }}">{{ member.name }}</a>
                </li>
              {% endfor %}
            </ul>
          {% endif %}
        {% endcall %}
      {% endif %}
    </div>
    {% if group %}
      {{ setup.status_card(
        group.name,
        group.active,
        url_for(".change_status", group_id=group.id, active=not group.active),
        "An inactive group can’t be given new work. Its members and the work it already has stay as they are.",
      ) }}
    {% else %}
      {{ setup.notes_card("About groups", [
        "Every member sees a group’s work under “Assigned to me”.",
        "To add a member, choose the group on that person’s page.",
      ]) }}
    {% endif %}
  </div>
{% endblock %}
