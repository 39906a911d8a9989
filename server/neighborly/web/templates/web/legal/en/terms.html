{% extends "web/legal/base.html" %}

{% block title %}Terms of use{% endblock %}

{% block article %}
  <h1>Terms of use</h1>
  <p>Neighborly Help connects people who need a hand with neighbors who want to give one. By using it, you agree to these terms.</p>

  <h2>Your account</h2>
  <ul>
    <li>You must be 18 or older.</li>
    <li>Use your own phone number, and a name your neighbors would know you by.</li>
    <li>You can delete your account at any time, unless it is suspended.</li>
  </ul>

  <h2>What isn’t allowed</h2>
  <ul>
    <li>Asking for payment, selling or advertising. Help here is free.</li>
    <li>Harassment, threats, hate or sexual content.</li>
    <li>Scams, pretending to be someone else, or anything illegal.</li>
    <li>Sharing another person’s details without their consent.</li>
  </ul>
  <p>Moderators review reports. They may remove a request, hide a rating’s comment or suspend an account.</p>

  <h2>What you write</h2>
  <p>Your requests, messages, ratings and photo stay yours, and you are responsible for them. You allow us to store and show them as the privacy page describes.</p>

  <h2>Help is between neighbors</h2>
  <p>We verify phone numbers. We don’t check identity, background or skills, and we aren’t a party to what you agree on. The service is offered as it is, and isn’t meant for emergencies.</p>
{% endblock %}
