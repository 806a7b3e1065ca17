{% extends "console/layout.html" %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "notices" %}

{% block title %}Notices{% endblock %}
{% block subtitle %}Emails and SMS messages to interested parties{% endblock %}

{% block content %}
  {% if counts["all"] or search_text %}
    {{ lists.count_tabs("status", status or "all", counts, {"all": "All", "failed": "Failed", "pending": "Waiting", "sent": "Sent"}) }}
    {% call lists.filter_bar() %}
      <input type="hidden" name="status" value="{{ status or 'all' }}">
      {{ lists.search_field(search_text, "Search name or address") }}
    {% endcall %}
  {% endif %}

  {% call ui.card(flush=True) %}
    {% if page.items %}
      {% call lists.table(["To", "About", "Delivery", ""], "Notices") %}
        {% for notice in page.items %}
          <tr>
            <td>
              <div class="row-between">
                {{ ui.icon_tile("mail" if notice.channel == "email" else "chatbubble") }}
                <div class="grow">
                  <p class="strong">{{ notice.interested_party.name }}</p>
                  <p class="caption prose">{{ notice.address }}</p>
                </div>
              </div>
            </td>
            <td>
              {% if notice.inspection %}
                <a class="text-link line-clamp" href="{{ records.inspection_url(notice.inspection_id) }}">{{ notice.inspection.template.name }}</a>
              {% else %}
                <a class="text-link line-clamp" href="{{ records.work_order_url(notice.work_order_id) }}">{{ notice.work_order.display_number }} {{ notice.work_order.title }}</a>
              {% endif %}
              <span class="caption">{{ (notice.inspection or notice.work_order).account.name|truncate(80) }}, <span class="nowrap">{{ notice.completed_at|day }}</span></span>
            </td>
            <td class="delivery">
              <div class="row">
                {% if notice.status == "sent" %}
                  {{ ui.tag("Sent", "success", "checkmark") }}<span class="caption">{{ notice.sent_at|date_time }}</span>
                {% elif notice.status == "failed" %}
                  {{ ui.tag("Failed", "error", "alert-circle") }}<span class="caption">{{ notice.attempt_count|count_of("attempt") }}</span>
                {% elif notice.last_error %}
                  {{ ui.tag("Waiting", "warning", "time") }}<span class="caption">Next attempt {{ notice.next_attempt_at|date_time }}</span>
                {% else %}
                  {{ ui.tag("Waiting", "warning", "time") }}<span class="caption">{{ "Goes out with its photos" if notice.photo_ids else "Goes out shortly" }}</span>
                {% endif %}
              </div>
              {% if notice.last_error and notice.status != "sent" %}<p class="field-error prose">{{ notice.last_error }}</p>{% endif %}
            </td>
            <td class="actions">
              {% if notice.status != "pending" or notice.last_error %}
                {{ forms.post_button(url_for(".resend_notice", notice_id=notice.id, status=status, q=search_text or None, page=page.number), "Resend", "tonal" if notice.status == "failed" else "ghost", "refresh", small=True) }}
              {% endif %}
            </td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% elif counts["all"] and search_text %}
      {{ lists.no_match_in_tab("status", counts["all"]) }}
    {% elif search_text %}
      {{ lists.no_match(url_for(".list_notices")) }}
    {% elif counts["all"] %}
      {{ ui.empty_state("checkmark-done", {"failed": "No notice has failed", "pending": "No notice is waiting", "sent": "No notice has been sent"}[status], "Choose All to see every notice.") }}
    {% else %}
      {% call ui.empty_state("notifications", "No notices yet", "Interested parties get an email or an SMS when an inspection or a work order is completed. Each one is listed here.") %}
        {{ ui.button("Set up interested parties", "tonal", href=url_for("console.setup.parties.list_parties")) if user.role == "admin" }}
      {% endcall %}
    {% endif %}
  {% endcall %}
{% endblock %}
