{% macro paragraph(text) %}
<p style="margin:0 0 16px;">{{ text }}</p>
{% endmacro %}

{% macro caption(text) %}
<p style="margin:0 0 16px;color:#675A7E;font-size:14px;">{{ text }}</p>
{% endmacro %}

{% macro heading(text) %}
<h2 style="margin:8px 0 10px;font-size:19px;font-weight:800;">{{ text }}</h2>
{% endmacro %}

{# `rows` is a sequence of (label, value) pairs. #}
{% macro details(rows) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 20px;padding:6px 18px;background:#FBFAFF;border:1px solid #EADCFB;border-radius:20px;">
  {% for label, value in rows %}
  {% set border = "0" if loop.last else "1px solid #EADCFB" %}
  <tr>
    <td width="36%" style="padding:10px 0;border-bottom:{{ border }};color:#675A7E;font-size:14px;">{{ label }}</td>
    <td style="padding:10px 8px;border-bottom:{{ border }};color:#1F1633;font-size:15px;font-weight:700;">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}
