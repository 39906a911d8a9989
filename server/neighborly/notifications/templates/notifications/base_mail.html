{% load i18n %}<!doctype html>
{% get_current_language as language %}
{% get_current_language_bidi as is_rtl %}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    {# Mail clients support neither linked style sheets nor CSS variables. #}
    <style>
      body { margin: 0; }
      body, .page { background: #f1f5fa; color: #16202e; }
      .page { padding: 24px 16px; font: 16px/1.45 Heebo, Arial, sans-serif; overflow-wrap: anywhere; }
      .column { max-width: 440px; margin: 0 auto; }
      .wordmark { margin: 0 0 16px; color: #1d4ed8; font-size: 22px; text-align: center; }
      .card { padding: 24px 20px; border: 1px solid #e1e8f2; border-radius: 20px; background: #ffffff; }
      h1 { margin: 0 0 12px; font-size: 22px; line-height: 1.25; }
      p { margin: 0 0 16px; }
      .post { padding: 14px 16px; border-radius: 16px; background: #e2ecfe; }
      .post strong { display: block; font-size: 18px; }
      .muted, .muted a { color: #566376; font-size: 14px; }
      .button { display: block; padding: 15px 20px; border-radius: 26px; background: #2563eb; color: #ffffff !important; font-weight: bold; text-align: center; text-decoration: none; }
      .footer { margin: 16px 12px 0; text-align: center; }
      .footer a { display: block; padding: 12px; }
      @media (prefers-color-scheme: dark) {
        body, .page { background: #0e141e; color: #eef2f8; }
        .wordmark { color: #9dbeff; }
        .card { border-color: #2a374a; background: #1a2331; }
        .post { background: #1b2f58; }
        .muted, .muted a { color: #9eabbe; }
      }
    </style>
  </head>
  <body>
    {# Webmail drops the attributes of <html> and <body>, so the direction is set here. #}
    <div class="page" dir="{{ is_rtl|yesno:'rtl,ltr' }}" role="main">
      <div class="column">
        <p class="wordmark">{% translate "<b>Neighborly</b> Help" %}</p>
        <div class="card">{% block content %}{% endblock %}</div>
        <p class="footer muted">
          {% block reason %}{% endblock %}
          <a href="{{ unsubscribe_url }}">{% translate "Unsubscribe" %}</a>
        </p>
      </div>
    </div>
  </body>
</html>
