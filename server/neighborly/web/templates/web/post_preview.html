{% extends "web/base.html" %}
{% load app_links i18n static %}

{% block title %}{{ post.title }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'web/card.css' %}">
  <meta name="robots" content="noindex">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{% translate 'Neighborly Help' %}">
  <meta property="og:title" content="{{ post.title }}">
  <meta property="og:description" content="{{ status_label }} · {{ category_label }}{% if post.neighborhood_label %} · {{ post.neighborhood_label }}{% endif %}">
  <meta property="og:url" content="{{ post.share_url }}">
  <meta property="og:image" content="{{ image_url }}">
  <meta property="og:image:width" content="1200">
  <meta property="og:image:height" content="630">
  <meta property="og:image:alt" content="{% translate 'Neighborly Help' %}">
  <meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block main %}
  <div class="card">
    {% include "web/hero.html" with tone=post.category icon=post.category %}
    <div class="card-body">
      {% if post.status == "open" %}
        <p class="muted">{{ status_label }}</p>
      {% elif post.status == "closed" %}
        <p class="status-banner tone-other">{{ status_label }}</p>
      {% else %}
        <p class="status-banner tone-success">{{ status_label }}</p>
      {% endif %}
      <h1 dir="auto">{{ post.title }}</h1>
      <ul class="details">
        {% include "web/post_detail_row.html" with icon=post.category value=category_label caption=_("Kind of help") %}
        {% if post.neighborhood_label %}
          {% include "web/post_detail_row.html" with icon="location" value=post.neighborhood_label caption=_("Neighborhood") %}
        {% endif %}
        {% translate "j F" context "date format" as date_format %}
        {% blocktranslate with date=post.local_creation_date|date:date_format asvar posted_text %}Posted {{ date }}{% endblocktranslate %}
        {% if post.needed_by %}
          {% blocktranslate with date=post.needed_by|date:date_format asvar needed_by_text %}Needed by {{ date }}{% endblocktranslate %}
          {% include "web/post_detail_row.html" with icon="calendar" value=needed_by_text caption=posted_text %}
        {% else %}
          {% include "web/post_detail_row.html" with icon="calendar" value=_("No set date") caption=posted_text %}
        {% endif %}
      </ul>
      {% if post.status == "open" %}
        <a class="button" href="{% app_url 'p' slug %}">{% translate "Open in app" %}</a>
      {% else %}
        <a class="button" href="{% app_url %}">{% translate "See requests near you" %}</a>
      {% endif %}
    </div>
  </div>
  {% if app_download_url %}
    <p class="footnote"><a href="{{ app_download_url }}">{% translate "New here? Get the app" %}</a></p>
  {% endif %}
  <p class="footnote muted">{% translate "Every member has a verified phone number. Addresses and numbers are never shown." %}</p>
{% endblock %}
