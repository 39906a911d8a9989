{% extends "notifications/base_mail.html" %}
{% load i18n %}

{# The address is unverified, so this mail carries no text that a user wrote. #}
{% block content %}
  <h1>{% translate "Confirm your email" %}</h1>
  <p>{% translate "One more step, and we can reach you even when the app is closed." %}</p>
  <a class="button" href="{{ confirmation_url }}">{% translate "Confirm email" %}</a>
{% endblock %}

{% block reason %}{% translate "Didn’t add this address in the app? You can ignore this email." %}{% endblock %}
