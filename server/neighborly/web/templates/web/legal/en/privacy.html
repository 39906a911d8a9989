{% extends "web/legal/base.html" %}

{% block title %}Privacy{% endblock %}

{% block article %}
  <h1>Privacy</h1>
  <p>Other members never see your phone number, email or home location. There are no ads, and we don’t sell your data.</p>

  <h2>What we keep</h2>
  <ul>
    <li><strong>Your account:</strong> phone number, name, language, time zone, settings and when you were last active. If you add them, also a photo, an email address and your phone’s notification token.</li>
    <li><strong>Locations:</strong> your home, rounded to about 100 m, and each request’s location, moved at random by up to 200 m. Your current position is used to find nearby requests and isn’t saved.</li>
    <li><strong>Your activity:</strong> requests, messages, ratings, blocks and reports.</li>
    <li><strong>Your network address,</strong> to limit abuse of sign-in.</li>
  </ul>

  <h2>Who sees what</h2>
  <ul>
    <li><strong>Members</strong> see your name, photo, ratings, requests and their approximate locations, when you joined and how often you’ve helped. People you chat with also see whether you’re online or were recently, and whether you’ve read their messages.</li>
    <li><strong>Anyone with a request’s link</strong> sees its title, kind, neighborhood, dates and status.</li>
    <li><strong>Moderators</strong> see profiles, requests, ratings and reports. Their tools show a chat message only if it was reported.</li>
    <li><strong>The server’s operator</strong> has access to the database. Chats aren’t end-to-end encrypted.</li>
    <li><strong>Delivery services</strong> carry our text messages, notifications and emails. The map comes from Apple or Google, which see the area you view.</li>
  </ul>

  <h2>Your choices</h2>
  <p>In Profile you can change your details, turn off notifications, remove your email or <a href="{% url 'legal-page' 'account-deletion' %}?lang=en">delete your account</a>. Location access is optional: you can pick a spot on the map instead.</p>

  <h2>Data credits</h2>
  <p>Town names come from <a href="https://www.geonames.org">GeoNames</a> (CC BY 4.0). The typeface is Heebo (SIL Open Font License) and the icons are Ionicons (MIT).</p>
  {% if locality_data_credit %}<p dir="auto">{{ locality_data_credit }}</p>{% endif %}
{% endblock %}
