{% extends "email/layout.html" %}
{% block content %}
{% set omitted_photo_count = notice.photo_ids | length - inline_photos | length %}

{{ ui.tag("Work order closed", "success") }}
{{ ui.title(work_order.title) }}
{{ ui.details(details) }}

{{ ui.heading("Resolution") }}
<div style="padding: 14px; border-radius: 12px; background: {{ ui.colors.neutralContainer }};">{{ ui.multiline(notice.resolution) }}</div>

{% if notice.photo_ids %}
{{ ui.heading("Photos") }}
{{ ui.photo_grid(inline_photos) }}
{% endif %}
{% if omitted_photo_count %}
{{ ui.caption("Not shown here: " ~ formatting.format_count(omitted_photo_count, "photo") ~ ".") }}
{% endif %}

{{ ui.button("Open work order", record_url) }}
{{ ui.caption("The link needs a sign-in.") }}
{% endblock %}
