{% extends "web/notice.html" %}
{% load app_links i18n %}

{% block title %}{% translate "Your chat is in the app" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="accent" icon="chat" %}{% endblock %}

{% block notice %}
  <h1>{% translate "Your chat is in the app" %}</h1>
  <p>{% translate "Open this page on the phone that has Neighborly Help." %}</p>
  <a class="button" href="{% app_url 'conversations' conversation_id %}">{% translate "Open the chat" %}</a>
{% endblock %}
