<a href="{% url 'legal-page' name %}?lang={{ language }}"{% if name == page_name %} aria-current="page"{% endif %}>{{ label }}</a>
