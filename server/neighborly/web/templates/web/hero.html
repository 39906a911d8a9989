<div class="hero tone-{{ tone }}">
  <span class="hero-tile">{% include "web/icon.html" %}</span>
</div>
