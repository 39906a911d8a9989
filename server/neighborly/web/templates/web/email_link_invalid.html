{% extends "web/notice.html" %}
{% load app_links i18n %}

{% block title %}{% translate "This link no longer works" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="other" icon="mail" %}{% endblock %}

{% block notice %}
  <h1>{% translate "This link no longer works" %}</h1>
  <p>{% translate "To get a new link or remove your address, open the app’s notification settings." %}</p>
  <a class="button" href="{% app_url %}">{% translate "Open the app" %}</a>
{% endblock %}
