{% extends "web/legal/base.html" %}

{% block title %}Staying safe{% endblock %}

{% block article %}
  <h1>Staying safe</h1>
  <p>Most neighbors simply want to help. A few habits keep it that way.</p>
  <p class="callout">In danger? Call the emergency services first. In Israel: police 100, ambulance 101.</p>

  <h2>Before you meet</h2>
  <ul>
    <li><strong>Read their profile and ratings.</strong> A verified phone isn’t a background check.</li>
    <li><strong>Agree on the details in the chat.</strong></li>
    <li><strong>Share your address only with the helper you chose,</strong> never in the request itself.</li>
    <li><strong>Never send money, card details or codes.</strong> Help is free, and we never ask for your sign-in code in a chat or a call.</li>
  </ul>

  <h2>When you meet</h2>
  <ul>
    <li>Tell someone who is coming and when, or have them with you.</li>
    <li>Leave electrical, gas and other licensed work to professionals.</li>
    <li>If something feels wrong, stop. You don’t owe an explanation.</li>
  </ul>

  <h2>Block and report</h2>
  <p><strong>Block</strong> someone from their profile or the chat menu. You stop seeing each other’s requests and can’t message each other. They aren’t notified.</p>
  <p><strong>Report</strong> a request, a member or a message, and it goes to the moderators. The person isn’t told who reported them.</p>
{% endblock %}
