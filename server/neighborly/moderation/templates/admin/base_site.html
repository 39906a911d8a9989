{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="icon" href="{% static 'web/mark.svg' %}" type="image/svg+xml">
  <link rel="stylesheet" href="{% static 'web/theme.css' %}">
  <link rel="stylesheet" href="{% static 'moderation/admin.css' %}">
{% endblock %}

{# The colors follow the system's theme through theme.css. #}
{% block dark-mode-vars %}{% endblock %}
