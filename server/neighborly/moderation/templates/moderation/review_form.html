{% extends "admin/change_form.html" %}
{% load admin_urls %}

{# Each button submits the list page's action for this one row, which then returns to the list. #}
{% block submit_buttons_bottom %}
  {% url opts|admin_urlname:"changelist" as list_url %}
  <input type="hidden" name="_selected_action" value="{{ original.pk }}">
  <div class="decision-buttons">
    {% for name, label in action_buttons %}
      <button name="action" value="{{ name }}" formaction="{{ list_url }}">{{ label }}</button>
    {% endfor %}
    <a href="{% add_preserved_filters list_url %}">Back to the list</a>
  </div>
{% endblock %}
