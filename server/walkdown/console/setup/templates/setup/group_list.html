{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/lists.html" as lists %}
{% import "setup/macros.html" as setup %}
{% set section = "people" %}

{% block title %}People and groups{% endblock %}
{% block subtitle %}Who signs in, and who work is assigned to{% endblock %}
{% block actions %}{{ ui.button("New group", icon_name="add", href=url_for(".edit_group")) }}{% endblock %}

{% block content %}
  {{ setup.people_tabs("groups") }}
  {% call ui.card(flush=True) %}
    {% if summaries %}
      {% call lists.table(["Group", "Members", "Accounts", "Status"], "Groups") %}
        {% for summary in summaries %}
          {% set group = summary.group %}
          <tr>
            {{ setup.name_cell(setup.record_icon("people", group.active), group.name, url_for(".edit_group", group_id=group.id)) }}
            {{ setup.optional_cell(summary.member_count and summary.member_count|count_of("person", "people"), "Nobody yet") }}
            {{ setup.optional_cell(summary.account_count and summary.account_count|count_of("account"), "None") }}
            <td>{{ setup.status_tag(group.active) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    {% else %}
      {% call ui.empty_state("people", "No groups yet", "Groups let you assign work to a whole team, such as Plumbing or Night shift.") %}
        {{ ui.button("Add a group", "tonal", href=url_for(".edit_group")) }}
      {% endcall %}
    {% endif %}
  {% endcall %}
{% endblock %}
