{% extends "layout.html" %}
{% from "components.html" import caption, details, paragraph %}
{% block sender %}{{ organisation_name }}{% endblock %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{{ paragraph(introduction) }}
{{ details(rows) }}
{{ caption(closing) }}
{% endblock %}
