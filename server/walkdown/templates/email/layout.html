{% import "email/macros.html" as ui with context -%}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; padding: 24px 12px; background: {{ ui.colors.neutralContainer }};">
  <div style="max-width: 600px; margin: 0 auto; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 15px; line-height: 21px; color: {{ ui.colors.text }}; overflow-wrap: anywhere;">
    {% call ui.table() %}
    <tr>
      <td style="padding: 18px 24px; border-bottom: 4px solid {{ ui.colors.accent }}; border-radius: 12px 12px 0 0; font-size: 17px; line-height: 22px; font-weight: 600; color: #FFFFFF; background: {{ ui.colors.primary }};">{{ tenant.name }}</td>
    </tr>
    <tr>
      <td style="padding: 24px; border: 1px solid {{ ui.colors.border }}; border-top: 0; border-radius: 0 0 12px 12px; background: #FFFFFF;">
        {% block content scoped %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td align="center" style="padding: 4px 24px;">
        {% set footer %}{% include "email/footer.txt" %}{% endset %}
        {{ ui.caption(footer | forceescape) }}
      </td>
    </tr>
    {% endcall %}
  </div>
</body>
</html>
