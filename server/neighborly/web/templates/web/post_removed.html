{% extends "web/notice.html" %}
{% load app_links i18n %}

{% block title %}{% translate "This request was removed" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="other" icon="trash" %}{% endblock %}

{% block notice %}
  <h1>{% translate "This request was removed" %}</h1>
  <p>{% translate "Other neighbors may still need a hand." %}</p>
  <a class="button" href="{% app_url %}">{% translate "See requests near you" %}</a>
{% endblock %}
