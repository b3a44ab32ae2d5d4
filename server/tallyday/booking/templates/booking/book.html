{% extends "booking/layout.html" %}
{% from "booking/macros.html" import field, icon %}

{% block page_name %}Book an appointment{% endblock %}

{% block head %}
<meta name="description" content="Choose a service and a free time. No account needed.">
<script type="module" src="{{ url_for('.static', filename='js/book.js') }}"></script>
{% endblock %}

{% block content %}
<form
  id="booking-form"
  class="flow"
  method="post"
  action="{{ url_for('booking_public.create_booking', slug=business.user.booking_slug) }}"
  data-slots-url="{{ url_for('booking_public.get_slots', slug=business.user.booking_slug) }}"
  novalidate
>
  <section data-steps="services" class="stack">
    <h2 id="services-heading" tabindex="-1">Choose one or more services</h2>
    <noscript><p class="notice">Turn on JavaScript to book.</p></noscript>
    <div class="services" role="group" aria-labelledby="services-heading">
      {% for service in services %}
      <label class="row selectable">
        <svg class="edge" aria-hidden="true" fill="{{ service.color }}"><rect width="100%" height="100%" /></svg>
        <span class="row-text">
          <strong><bdi>{{ service.name }}</bdi></strong>
          <span class="caption">
            {{- display.format_duration(service.duration_min) }} · {{ display.format_price(service.price_minor, service.currency, business.profile) -}}
          </span>
        </span>
        <input
          type="checkbox"
          name="service_id"
          value="{{ service.id }}"
          data-name="{{ service.name }}"
          data-color="{{ service.color }}"
          data-duration-min="{{ service.duration_min }}"
          data-price-minor="{{ service.price_minor }}"
          data-currency="{{ service.currency }}"
          data-digit-count="{{ display.get_minor_unit_digits(service.currency) }}"
          {{ "checked" if services | length == 1 }}
        >
        <span class="checkmark">{{ icon("check") }}</span>
      </label>
      {% endfor %}
    </div>
    <p id="currency-hint" class="caption" hidden>Services priced in another currency need a booking of their own.</p>
  </section>

  <section data-steps="time details" class="stack" hidden>
    <h2 id="time-heading" class="group-label" tabindex="-1">Your booking</h2>
    <div class="row">
      <svg id="selection-edge" class="edge" aria-hidden="true"><rect width="100%" height="100%" /></svg>
      <span class="row-text"><strong id="selection-names"></strong><span id="selection-totals" class="caption"></span></span>
      <button id="change-services" type="button" class="link" aria-label="Change services">Change</button>
    </div>
  </section>

  <section data-steps="time" hidden>{% include "booking/time_picker.html" %}</section>

  <section data-steps="details" class="stack" hidden>
    <div class="row">
      <span class="row-text"><strong id="selection-date"></strong><span id="selection-time" class="caption"></span></span>
      <button id="change-time" type="button" class="link" aria-label="Change time">Change</button>
    </div>
    <h2 id="details-heading" class="group-label" tabindex="-1">Your details</h2>
    <div class="card stack">
      {{ field("name", "Name", autocomplete="name", autocapitalize="words", maxlength=200, required="") }}
      {{ field("phone", "Phone", type="tel", autocomplete="tel", maxlength=50, required="") }}
      {{ field("email", "Email (optional)", "For updates about this booking.", type="email", autocomplete="email", maxlength=254) }}
      <div class="field">
        <label for="note">Note (optional)</label>
        <textarea id="note" name="note" rows="2" maxlength="1000"></textarea>
      </div>
    </div>
  </section>

  <div class="action-bar">
    <p id="form-error" class="notice" role="alert"></p>
    <div class="summary">
      <span class="row-text">
        <strong id="summary-title"></strong>
        <span class="caption">{{ "Confirmed right away" if business.settings.auto_accept else "We’ll confirm your request" }}</span>
      </span>
      <span id="summary-price" class="price"></span>
    </div>
    <button id="submit-button" class="button primary">
      <span data-steps="services time">Continue</span>
      <span data-steps="details" hidden>{{ "Book appointment" if business.settings.auto_accept else "Send request" }}</span>
    </button>
  </div>
</form>
{% endblock %}
