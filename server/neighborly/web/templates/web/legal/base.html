{% extends "web/base.html" %}
{% load i18n static %}

{% block head %}<link rel="stylesheet" href="{% static 'web/article.css' %}">{% endblock %}

{% block main %}
  <article class="card">
    {% block article %}{% endblock %}
    {% if contact_email %}
      <h2>{% translate "Contact us" %}</h2>
      <p><a href="mailto:{{ contact_email }}" dir="ltr">{{ contact_email }}</a></p>
    {% endif %}
  </article>
{% endblock %}
