{# Mail clients ignore style sheets, flexbox and SVG, so the layout is tables with inline styles. #}
{% set colors = {
  "primary": "#0B55A8", "primaryContainer": "#E5EFFB",
  "success": "#13743F", "successContainer": "#E2F5EA",
  "warning": "#8F4E00", "warningContainer": "#FFF1D6",
  "error": "#BC2A1E", "errorContainer": "#FDEAE7",
  "neutral": "#566377", "neutralContainer": "#F1F3F8",
  "accent": "#F2A516", "text": "#121A26", "border": "#DFE4EC",
} %}

{% macro table(style="") -%}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout: fixed; {{ style }}">
  {{ caller() }}
</table>
{%- endmacro %}

{% macro tag(label, tone) -%}
<span style="display: inline-block; padding: 3px 8px; border-radius: 6px; font-size: 12px; line-height: 16px; font-weight: 600; color: {{ colors[tone] }}; background: {{ colors[tone ~ 'Container'] }};">{{ label }}</span>
{%- endmacro %}

{% macro title(text) -%}
<h1 style="margin: 12px 0 16px; font-size: 22px; line-height: 28px;">{{ text }}</h1>
{%- endmacro %}

{% macro heading(text) -%}
<h2 style="margin: 24px 0 10px; font-size: 16px; line-height: 22px;">{{ text }}</h2>
{%- endmacro %}

{% macro caption(text) -%}
<p style="margin: 12px 0 0; font-size: 13px; line-height: 18px; color: {{ colors.neutral }};">{{ text }}</p>
{%- endmacro %}

{% macro multiline(text) -%}
{{ text.splitlines() | join("<br>" | safe) }}
{%- endmacro %}

{% macro details(rows) -%}
{% call table() %}
  {% for label, value in rows %}
  <tr>
    <td width="112" valign="top" style="padding: 9px 0; border-bottom: 1px solid {{ colors.border }}; color: {{ colors.neutral }};">{{ label }}</td>
    <td style="padding: 9px 0; border-bottom: 1px solid {{ colors.border }}; font-weight: 600;">{{ value }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{%- endmacro %}

{% macro photo_grid(photos) -%}
{% call table() %}
  {% for row in photos | batch(3) %}
  <tr>
    {% for column_index in range(3) %}
    <td valign="top" style="padding: 8px 8px 0 0;">
      {% if column_index < row | length %}
      <img src="cid:{{ get_content_id(row[column_index]) }}" alt="Photo" width="160" style="display: block; width: 100%; height: auto; border-radius: 8px;">
      {% endif %}
    </td>
    {% endfor %}
  </tr>
  {% endfor %}
{% endcall %}
{%- endmacro %}

{% macro button(label, url) -%}
<p style="margin: 24px 0 0;">
  <a href="{{ url }}" style="display: inline-block; padding: 13px 22px; border-radius: 12px; font-weight: 600; color: #FFFFFF; background: {{ colors.primary }}; text-decoration: none;">{{ label }}</a>
</p>
{%- endmacro %}
