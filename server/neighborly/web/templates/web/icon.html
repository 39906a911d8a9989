{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'web/icons.svg' %}#{{ icon }}"/></svg>
