{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "setup/macros.html" as setup %}
{% set section = "people" %}

{% block title %}People and groups{% endblock %}
{% block subtitle %}Who signs in, and who work is assigned to{% endblock %}
{% block actions %}{{ ui.button("New person", icon_name="add", href=url_for(".edit_person")) }}{% endblock %}

{% block content %}
  {{ setup.people_tabs("people") }}
  {% set empty_state = ui.empty_state("people", "No people yet", "Add your inspectors and technicians, so that they can sign in to the app.") %}
  {% call(person) setup.record_list(page, query, "People", ["Person", "Group", "Role", "Status"], "Search name or user name", empty_state) %}
    {% set resource, login = person %}
    {{ setup.name_cell(
      ui.avatar(resource.name),
      resource.name,
      url_for(".edit_person", resource_id=resource.id),
      login and login.username ~ (" (you)" if login == user else ""),
    ) }}
    {{ setup.optional_cell(resource.group and resource.group.name, "No group") }}
    {{ setup.optional_cell(login and role_labels[login.role], "Doesn’t sign in") }}
    <td>{{ setup.status_tag(resource.active) }}</td>
  {% endcall %}
{% endblock %}
