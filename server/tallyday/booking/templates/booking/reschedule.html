{% extends "booking/layout.html" %}
{% set business = booking.business %}

{% block page_name %}Choose a new time{% endblock %}

{% block head %}
{{ super() }}
<script type="module" src="{{ url_for('.static', filename='js/reschedule.js') }}"></script>
{% endblock %}

{% block content %}
<form
  id="booking-form"
  class="flow"
  method="post"
  action="{{ url_for('booking_public.move_booking', token=booking.token) }}"
  data-slots-url="{{ url_for('booking_public.get_reschedule_slots', token=booking.token) }}"
  data-duration-min="{{ booking.duration.total_seconds() // 60 }}"
>
  <section class="stack">
    <h2 class="group-label">Your current time</h2>
    <div class="row">
      <span class="row-text">
        <strong>{{ display.format_date_time(booking.appointment.start_at, business.profile) }}</strong>
        <span class="caption">{{ display.format_service_names(business.user.id, booking.appointment) }}</span>
      </span>
      <a class="link" href="{{ url_for('.show_status', token=booking.token) }}">Keep it</a>
    </div>
  </section>

  {% include "booking/time_picker.html" %}

  <div class="action-bar">
    <p id="form-error" class="notice" role="alert"></p>
    <span class="row-text">
      <strong id="summary-title"></strong>
      <span class="caption">
        Replaces your current time{{ "" if business.settings.auto_accept else ". We’ll confirm the new one." }}
      </span>
    </span>
    <button id="submit-button" class="button primary">Move appointment</button>
  </div>
</form>
{% endblock %}
