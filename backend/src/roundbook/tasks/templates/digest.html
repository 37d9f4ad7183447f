{% extends "layout.html" %}
{% from "components.html" import caption, details, heading, paragraph %}
{% block title %}{{ texts.title }}{% endblock %}
{% block content %}
{{ paragraph(texts.introduction) }}
{% for section in sections %}
{{ heading(section.title) }}
{{ details(section.rows) }}
{% if section.remainder %}
{{ caption(section.remainder) }}
{% endif %}
{% endfor %}
{% endblock %}
{% block footer %}{{ texts.opt_out }}{% endblock %}
