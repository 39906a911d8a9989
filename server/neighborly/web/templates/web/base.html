{% load i18n static %}<!doctype html>
{% get_current_language as language %}
{% get_current_language_bidi as is_rtl %}
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#f1f5fa" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#0e141e" media="(prefers-color-scheme: dark)">
    <title>{% block title %}{% endblock %} · {% translate "Neighborly Help" %}</title>
    <link rel="icon" href="{% static 'web/mark.svg' %}" type="image/svg+xml">
    <link rel="stylesheet" href="{% static 'web/theme.css' %}">
    <link rel="stylesheet" href="{% static 'web/layout.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="{% static 'web/mark.svg' %}" alt="" width="32" height="32">
      <p class="wordmark">{% translate "<b>Neighborly</b> Help" %}</p>
      {% if language == "he" %}
        <a class="language-link tone-accent" href="{% querystring lang='en' %}" lang="en">English</a>
      {% else %}
        <a class="language-link tone-accent" href="{% querystring lang='he' %}" lang="he">עברית</a>
      {% endif %}
    </header>
    <main>{% block main %}{% endblock %}</main>
    <footer>
      <nav aria-label="{% translate 'About the service' %}">
        {% include "web/footer_link.html" with name="safety" label=_("Safety") %}
        {% include "web/footer_link.html" with name="privacy" label=_("Privacy") %}
        {% include "web/footer_link.html" with name="terms" label=_("Terms") %}
        {% include "web/footer_link.html" with name="account-deletion" label=_("Account deletion") %}
      </nav>
    </footer>
  </body>
</html>
