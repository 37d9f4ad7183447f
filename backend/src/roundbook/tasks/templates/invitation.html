{% extends "layout.html" %}
{% from "components.html" import caption, details, paragraph %}
{% block title %}{{ texts.title }}{% endblock %}
{% block content %}
{{ paragraph(texts.introduction) }}
{{ details(rows) }}
{{ paragraph(texts.instruction) }}
{{ caption(texts.warning) }}
{% endblock %}
