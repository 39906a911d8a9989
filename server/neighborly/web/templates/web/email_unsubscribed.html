{% extends "web/notice.html" %}
{% load app_links i18n %}

{% block title %}{% translate "You’re unsubscribed" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="success" icon="checkmark" %}{% endblock %}

{% block notice %}
  <h1>{% translate "You’re unsubscribed" %}</h1>
  <p>{% translate "The address was removed from your account. You can add it again in the app’s notification settings." %}</p>
  <a class="button" href="{% app_url %}">{% translate "Open the app" %}</a>
{% endblock %}
