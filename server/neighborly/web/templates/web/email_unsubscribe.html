{% extends "web/notice.html" %}
{% load i18n %}

{% block title %}{% translate "Stop these emails?" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="accent" icon="mail" %}{% endblock %}

{% block notice %}
  <h1>{% translate "Stop these emails?" %}</h1>
  <p><strong dir="ltr">{{ email }}</strong></p>
  <p>{% translate "We’ll remove this address from your account. Notifications in the app stay as they are." %}</p>
  <form method="post"><button class="button">{% translate "Unsubscribe" %}</button></form>
{% endblock %}
