{% extends "layout.html" %}
{% from "components.html" import caption, paragraph %}
{% block title %}{{ texts.title }}{% endblock %}
{% block content %}
{{ paragraph(texts.instruction) }}
<div dir="ltr" style="margin:0 0 20px;padding:18px 0;background:#F3E8FF;border-radius:20px;color:#5B21B6;font-size:38px;font-weight:800;letter-spacing:8px;text-align:center;">{{ code }}</div>
{{ caption(texts.warning) }}
{% endblock %}
