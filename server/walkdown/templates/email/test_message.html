{% extends "email/layout.html" %}
{% block content %}
{{ ui.tag("Test message", "primary") }}
{{ ui.title("Notices can reach you") }}
<p style="margin: 0;">
  An admin at {{ tenant.name }} sent this to check the address for {{ party.name }}.
  Completion notices will arrive here. There is nothing that you need to do.
</p>
{% endblock %}
