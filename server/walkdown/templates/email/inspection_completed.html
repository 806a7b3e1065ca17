{% extends "email/layout.html" %}
{% block content %}
{% set score_tone = formatting.get_score_tone(inspection.score_percent) %}
{% set unlisted_failure_count = inspection.failed_answer_count - failed_items | length %}

{{ ui.tag("Inspection completed", "primary") }}
{{ ui.title(inspection.version.name) }}

{% call ui.table("margin-bottom: 8px;") %}
<tr>
  <td style="padding: 16px 18px; border-radius: 12px; color: {{ ui.colors[score_tone] }}; background: {{ ui.colors[score_tone ~ 'Container'] }};">
    <div style="font-size: 32px; line-height: 38px; font-weight: 700;">{{ formatting.format_score(inspection.score_percent) }}</div>
    <div style="font-weight: 600;">{{ formatting.format_count(inspection.failed_answer_count, "failed answer") }} in {{ formatting.format_count(inspection.version.question_count, "question") }}</div>
  </td>
</tr>
{% endcall %}
{{ ui.details(details) }}

{% if failed_items %}{{ ui.heading("Needs attention") }}{% endif %}
{% for item in failed_items %}
<div style="margin-bottom: 10px; padding: 14px; border: 1px solid {{ ui.colors.border }}; border-radius: 12px;">
  <div style="margin-bottom: 6px; font-weight: 600;">{{ item.question.text }}</div>
  {{ ui.tag(item.answer_text, "error") }}
  {% if item.allowed_range_text %}{{ ui.tag("Allowed: " ~ item.allowed_range_text, "neutral") }}{% endif %}
  {% for work_order in item.work_orders %}{{ ui.tag(work_order.display_number ~ " created", "primary") }} {% endfor %}
  {% if item.answer.note %}
  <div style="margin-top: 8px; color: {{ ui.colors.neutral }};">{{ ui.multiline(item.answer.note) }}</div>
  {% endif %}
  {{ ui.photo_grid(item.photos | select("in", inline_photos)) }}
</div>
{% endfor %}
{% if unlisted_failure_count %}
{{ ui.caption("The report lists " ~ formatting.format_count(unlisted_failure_count, "more failed answer") ~ ".") }}
{% endif %}

{{ ui.button("Open inspection", record_url) }}
{{ ui.caption("The link needs a sign-in. The full report is attached as a PDF.") }}
{% endblock %}
