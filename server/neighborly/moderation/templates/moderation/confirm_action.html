{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block content_title %}<h1>{{ title }}?</h1>{% endblock %}

{% block content %}
  <form method="post" class="confirmation">
    {% csrf_token %}
    <ul>
      {% for target in targets %}<li><bdi>{{ target }}</bdi></li>{% endfor %}
    </ul>
    <p>{{ warning }}</p>
    {% for selected_id in selected_ids %}
      <input type="hidden" name="_selected_action" value="{{ selected_id }}">
    {% endfor %}
    <input type="hidden" name="select_across" value="{{ request.POST.select_across|default:0 }}">
    <input type="hidden" name="is_confirmed" value="true">
    <div class="decision-buttons">
      <button name="action" value="{{ request.POST.action }}">{{ title }}</button>
      <a href="{% url opts|admin_urlname:'changelist' %}">Cancel</a>
    </div>
  </form>
{% endblock %}
