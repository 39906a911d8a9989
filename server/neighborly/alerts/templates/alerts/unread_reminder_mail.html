{% extends "notifications/base_mail.html" %}
{% load i18n %}

{% block content %}
  <h1>{{ subject }}</h1>
  <p>{% translate "Open the chat to read it and reply." %}</p>
  {% if post_title %}
    <p class="post">
      <span class="muted">{% translate "About the request" %}</span>
      <strong dir="auto">{{ post_title }}</strong>
    </p>
  {% endif %}
  <a class="button" href="{{ conversation_url }}">{% translate "Open the chat" %}</a>
{% endblock %}

{% block reason %}{% translate "We send one reminder when an offer or a message stays unread." %}{% endblock %}
