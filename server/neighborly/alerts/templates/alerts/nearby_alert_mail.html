{% extends "notifications/base_mail.html" %}
{% load i18n %}

{% block content %}
  <h1>{% translate "A neighbor near you needs help" %}</h1>
  <p class="post">
    <strong dir="auto">{{ post_title }}</strong>
    <span class="muted">{{ category_label }}{% if neighborhood_label %} · <bdi>{{ neighborhood_label }}</bdi>{% endif %}</span>
  </p>
  <a class="button" href="{{ post_url }}">{% translate "See the request" %}</a>
{% endblock %}

{% block reason %}{% translate "You asked to hear about requests like this near your home." %}{% endblock %}
