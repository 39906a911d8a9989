{# Django's own form labels the field with only an icon. #}
{% if cl.search_fields %}
  <div id="toolbar">
    <form id="changelist-search" method="get" role="search">
      <label for="searchbar">{{ cl.search_help_text }}</label>
      <div>
        <input type="text" size="40" name="{{ search_var }}" value="{{ cl.query }}" id="searchbar">
        <input type="submit" value="Search">
      </div>
      {% for name, value in cl.params.items %}
        {% if name != search_var %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}
      {% endfor %}
    </form>
  </div>
{% endif %}
