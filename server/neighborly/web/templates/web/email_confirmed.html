{% extends "web/notice.html" %}
{% load app_links i18n %}

{% block title %}{% translate "Your email is confirmed" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="success" icon="checkmark" %}{% endblock %}

{% block notice %}
  <h1>{% translate "Your email is confirmed" %}</h1>
  <p><strong dir="ltr">{{ email }}</strong></p>
  <p>{% translate "Every email we send has a link to unsubscribe." %}</p>
  <a class="button" href="{% app_url %}">{% translate "Open the app" %}</a>
{% endblock %}
