{% extends "console/layout.html" %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "work_orders" %}

{% block title %}Work orders{% endblock %}
{% block subtitle %}{{ {"closed": "Most recently closed first", "all": "Newest first"}.get(view, "Most urgent first, then by due date") }}{% endblock %}

{% block actions %}
  {{ ui.button("Export", "secondary", "download", build_list_url(".export_work_orders")) if page.items }}
  {{ records.new_work_order_button(account) }}
{% endblock %}

{% block content %}
  {% if counts["all"] or is_filtered %}
    {{ lists.count_tabs("view", view, counts, {"unfinished": "Unfinished", "overdue": "Overdue", "in_progress": "In progress", "closed": "Closed", "all": "All"}) }}
    {% call lists.filter_bar() %}
      <input type="hidden" name="view" value="{{ view }}">
      {{ lists.search_field(request.args.q, "Search title, number or account") }}
      {{ lists.account_filter(account) }}
      {{ lists.select_filter("priority", "Priority", [("", "Any priority"), ("urgent", "Urgent"), ("high", "High"), ("normal", "Normal"), ("low", "Low")], request.args.priority) }}
      {{ lists.select_filter("assignee", "Assigned to", [("", "Anyone"), ("none", "Unassigned")] + assignee_options, request.args.assignee) }}
      {{ records.period_filter(period_choice, "Created any time") }}
    {% endcall %}
  {% endif %}

  {% call ui.card(flush=True) %}
    {% if page.items %}
      {% call lists.table(["Work order", "Priority", "Status", "Assigned to", "Closed" if view == "closed" else "Due"], "Work orders") %}
        {% for work_order in page.items %}
          <tr>
            <td class="title-cell">
              <a class="row-link" href="{{ records.work_order_url(work_order.id) }}">{{ work_order.title }}</a>
              <span class="caption">{{ work_order.display_number }} · {{ work_order.account.name|truncate(80) }}</span>
            </td>
            <td>{{ records.priority_tag(work_order.priority) }}</td>
            <td>{{ records.status_tag(work_order.status) }}</td>
            <td><div class="line-clamp">{{ records.assignee_name(work_order.assignee_resource, work_order.assignee_group) }}</div></td>
            <td class="nowrap">{{ work_order.completed_at|day if view == "closed" else records.due_date(work_order, tenant.today) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% elif counts["all"] and is_filtered %}
      {{ lists.no_match_in_tab("view", counts["all"]) }}
    {% elif counts["all"] %}
      {% set empty_titles = {"unfinished": "Nothing is unfinished", "overdue": "Nothing is overdue", "in_progress": "Nothing is in progress", "closed": "Nothing is closed yet"} %}
      {% call ui.empty_state("checkmark-done", empty_titles[view], "The other tabs hold " ~ counts["all"]|count_of("work order") ~ ".") %}
        {{ ui.button("Show all", "tonal", href=build_list_url(view="all")) }}
      {% endcall %}
    {% elif is_filtered %}
      {{ lists.no_match(url_for(".list_work_orders", view=view)) }}
    {% else %}
      {{ ui.empty_state("build", "No work orders yet", "Choose New work order to send a job to your team’s phones. Orders raised in the app appear here too.") }}
    {% endif %}
  {% endcall %}
{% endblock %}
