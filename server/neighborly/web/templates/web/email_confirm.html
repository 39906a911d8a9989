{% extends "web/notice.html" %}
{% load i18n %}

{% block title %}{% translate "Confirm your email" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="accent" icon="mail" %}{% endblock %}

{% block notice %}
  <h1>{% translate "Confirm your email" %}</h1>
  <p><strong dir="ltr">{{ email }}</strong></p>
  <p>{% translate "We’ll write when a message is waiting for you, and about nearby requests if you asked to hear of them." %}</p>
  <form method="post"><button class="button">{% translate "Confirm email" %}</button></form>
{% endblock %}
