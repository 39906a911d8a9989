{% extends "admin/login.html" %}

{% block title %}Too many sign-in attempts{% endblock %}

{% block branding %}<div id="site-name">Neighborly Help</div>{% endblock %}

{% block content %}
  <p class="errornote">Too many sign-in attempts. Wait 15 minutes, then try again.</p>
{% endblock %}
