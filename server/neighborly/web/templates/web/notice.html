{% extends "web/base.html" %}
{% load static %}

{% block head %}
  <link rel="stylesheet" href="{% static 'web/card.css' %}">
  <meta name="robots" content="noindex">
{% endblock %}

{% block main %}
  <div class="card">
    {% block hero %}{% endblock %}
    <div class="card-body notice">{% block notice %}{% endblock %}</div>
  </div>
{% endblock %}
