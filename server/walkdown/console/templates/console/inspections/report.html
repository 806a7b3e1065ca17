{% extends "console/layout.html" %}
{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}
{% set section = "inspections" %}

{% block back %}{{ ui.back_link(build_return_url(".list_inspections"), "Inspections") }}{% endblock %}
{% block title %}{{ inspection.version.name }}{% endblock %}
{% block subtitle %}{{ inspection.account.name }}{% if inspection.account.address %} · {{ inspection.account.address|truncate(80) }}{% endif %}{% endblock %}

{% block actions %}
  {{ ui.button("Download PDF", icon_name="download", href=url_for(".download_pdf", inspection_id=inspection.id)) }}
{% endblock %}

{% block content %}
  <section class="card report-summary" aria-label="Summary">
    <div class="score-ring">
      <svg viewBox="0 0 100 100" aria-hidden="true">
        <circle cx="50" cy="50" r="45"/>
        {% if inspection.score_percent %}
          <circle class="fill-{{ inspection.score_percent|score_tone }}" cx="50" cy="50" r="45" pathLength="100" stroke-dasharray="{{ inspection.score_percent }} 100"/>
        {% endif %}
      </svg>
      <p{% if inspection.score_percent is none %} class="caption"{% endif %}>{{ inspection.score_percent|score }}</p>
    </div>
    <dl class="facts grow">
      <div><dt>Inspector</dt><dd>{{ inspection.inspector.display_name }}</dd></div>
      <div><dt>Completed</dt><dd>{{ inspection.completed_at|date_time }}</dd></div>
      <div><dt>Time taken</dt><dd>{{ (inspection.completed_at - inspection.started_at)|duration }}</dd></div>
      <div><dt>Template</dt><dd>Version {{ inspection.template_version }} · {{ report.items|length|count_of("question") }}</dd></div>
      <div><dt>Reached the site</dt><dd>{{ inspection.received_at|date_time }}</dd></div>
      <div><dt>Schedule</dt><dd>{{ "Due " ~ inspection.occurrence.due_date|day if inspection.occurrence else "Not scheduled" }}</dd></div>
    </dl>
  </section>

  <div class="columns">
    <div class="stack">
      {% for report_section in report.sections %}
        {% set score_percent = report_section.score_percent %}
        {% call ui.card(report_section.title, flush=True, action=records.score_tag(score_percent) if score_percent is not none) %}
          <ol class="answers">
            {% for item in report_section.items %}{% include "console/inspections/answer.html" %}{% endfor %}
          </ol>
        {% endcall %}
      {% endfor %}
    </div>

    <div class="stack report-aside">
      {% set failed_items = report.failed_items %}
      {% call ui.card("Failed answers", action=ui.tag(failed_items|length, "error") if failed_items) %}
        {% if failed_items %}
          <ol class="item-list">
            {% for item in failed_items %}
              <li>
                <div class="grow">
                  <a class="row-link line-clamp" href="#question-{{ item.number }}">{{ item.question.text }}</a>
                  <p class="caption">Question {{ item.number }} · Answered {{ item.answer_text|truncate(60) }}</p>
                </div>
              </li>
            {% endfor %}
          </ol>
        {% else %}
          <p class="muted">Nothing failed in this inspection.</p>
        {% endif %}
      {% endcall %}

      {% call ui.card("Work orders") %}
        {% if report.work_orders %}
          <ol class="item-list">
            {% for work_order in report.work_orders %}
              <li>
                <div class="grow">
                  <a class="row-link" href="{{ records.work_order_url(work_order.id) }}">{{ work_order.title }}</a>
                  <p class="caption">{{ work_order.display_number }} · {{ records.assignee_name(work_order.assignee_resource, work_order.assignee_group) }}</p>
                </div>
                {{ records.status_tag(work_order.status) }}
              </li>
            {% endfor %}
          </ol>
        {% else %}
          <p class="muted">None came from this inspection.</p>
        {% endif %}
      {% endcall %}
    </div>
  </div>
  {{ records.photo_viewer() }}
{% endblock %}
