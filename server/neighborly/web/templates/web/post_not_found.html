{% extends "web/notice.html" %}
{% load app_links i18n %}

{% block title %}{% translate "We couldn’t find this request" %}{% endblock %}

{% block hero %}{% include "web/hero.html" with tone="other" icon="search" %}{% endblock %}

{% block notice %}
  <h1>{% translate "We couldn’t find this request" %}</h1>
  <p>{% translate "The link may have been cut short. Ask for it again, or look in the app." %}</p>
  <a class="button" href="{% app_url %}">{% translate "See requests near you" %}</a>
{% endblock %}
