<li>
  <span class="detail-icon tone-accent">{% include "web/icon.html" %}</span>
  <span class="muted"><strong><bdi>{{ value }}</bdi></strong> {{ caption }}</span>
</li>
