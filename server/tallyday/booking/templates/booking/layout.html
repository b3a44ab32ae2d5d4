{% from "booking/macros.html" import icon -%}
{% set title = (business.profile.business_name if business) or "Online booking" -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block page_name %}{% endblock %} · {{ title }}</title>
    <meta property="og:title" content="{{ title }}">
    <link rel="icon" href="{{ url_for('.static', filename='favicon.svg') }}">
    {% for name in ["base", "controls", "booking"] %}
    <link rel="stylesheet" href="{{ url_for('.static', filename='css/' ~ name ~ '.css') }}">
    {% endfor %}
    {% block head %}<meta name="robots" content="noindex">{% endblock %}
  </head>
  <body>
    <header class="business">
      {% if business and business.settings.logo_id %}
      <img class="logo" alt="" src="{{ url_for('booking_public.get_logo', logo_id=business.settings.logo_id) }}">
      {% else %}
      <span class="logo initials" aria-hidden="true">
        {{ (display.get_initials(business.profile.business_name) if business) or icon("calendar") }}
      </span>
      {% endif %}
      <div>
        <h1><bdi>{{ title }}</bdi></h1>
        {% if business and (business.profile.business_address or business.settings.enabled) %}
        <p class="secondary"><bdi>{{ business.profile.business_address or "Book online, no account needed" }}</bdi></p>
        {% endif %}
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
