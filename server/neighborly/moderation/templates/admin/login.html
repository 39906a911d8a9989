{% extends "admin/login.html" %}

{% block content_title %}<h1>Moderator sign-in</h1>{% endblock %}
