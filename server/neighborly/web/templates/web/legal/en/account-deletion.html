{% extends "web/legal/base.html" %}

{% block title %}Deleting your account{% endblock %}

{% block article %}
  <h1>Deleting your account</h1>
  <p>You can delete your Neighborly Help account yourself. It happens at once and can’t be undone.</p>

  <h2>How to delete it</h2>
  <ol>
    <li>Open the app and go to <strong>Profile</strong>.</li>
    <li>Tap <strong>Delete account</strong> and confirm.</li>
  </ol>
  {% if contact_email %}<p>No longer have the app? Write to the address below with your phone number. We’ll check that it’s yours and delete the account.</p>{% endif %}

  <h2>What is deleted</h2>
  <ul>
    <li>Your name, phone number, photo, email and home location.</li>
    <li>Your sign-in on every device, and your alerts.</li>
    <li>The descriptions of your requests. The requests are taken down, and their links stop working.</li>
  </ul>

  <h2>What stays</h2>
  <ul>
    <li>The people you chatted with keep those chats, read-only. You appear as “Former neighbor”.</li>
    <li>Ratings you gave or received, with their comments and without your name.</li>
    <li>The titles and approximate locations of your requests, hidden from members.</li>
    <li>Reports and moderators’ decisions, with the text or name they concern.</li>
  </ul>
  <p>Requests you were helping with open again for other neighbors. You can sign up later with the same number, as a new member.</p>
  <p>An account can’t be deleted while it is suspended. It keeps its phone number, so that the number can’t sign up again.</p>
{% endblock %}
