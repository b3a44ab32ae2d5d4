{% extends "booking/layout.html" %}
{% from "booking/macros.html" import icon, state %}
{% set business = booking.business %}

{% block page_name %}Your appointment{% endblock %}

{% block content %}
{% set status = booking.appointment.status %}
<div class="page stack">
  {% if status == "cancelled" %}
  {% call state("close", "Booking cancelled", "error") %}<p>This time is no longer reserved for you.</p>{% endcall %}
  {% elif status == "pending_online" and not booking.is_upcoming %}
  {% call state("clock", "Request expired", "warning") %}<p>Sorry, this request wasn’t confirmed in time.</p>{% endcall %}
  {% elif not booking.is_upcoming %}
  {% call state("calendar", "This appointment has passed") %}<p>We hope to see you soon.</p>{% endcall %}
  {% elif status == "pending_online" %}
  {% call state("clock", "Request sent", "warning") %}
  <p>We’re holding this time until we confirm. Save this page to see the answer.</p>
  {% endcall %}
  {% else %}
  {% call state("check", "You’re booked") %}<p>Save this page in case your plans change.</p>{% endcall %}
  {% endif %}

  {% include "booking/appointment_card.html" %}

  {% if booking.is_upcoming %}
  <a class="button primary" href="{{ url_for('.download_calendar_file', token=booking.token) }}">{{ icon("calendar") }} Add to calendar</a>
  {% if booking.offers_telegram_reminders %}
  {% if booking.appointment.telegram_chat_id %}
  <p class="notice success with-icon">{{ icon("check") }} Telegram reminders are on</p>
  {% else %}
  <form method="post" action="{{ url_for('.open_telegram', token=booking.token) }}" target="_blank">
    <button class="button">{{ icon("send") }} Get reminders in Telegram</button>
  </form>
  {% endif %}
  {% endif %}

  <h2 class="group-label">Change of plans</h2>
  {% if booking.can_cancel %}
  <div class="button-row">
    {% if booking.can_reschedule %}
    <a class="button" href="{{ url_for('.show_reschedule_page', token=booking.token) }}">Reschedule</a>
    {% endif %}
    <a class="button destructive" href="{{ url_for('.show_cancel_page', token=booking.token) }}">Cancel booking</a>
  </div>
  <p class="caption">
    {% if not booking.can_reschedule %}To choose another time, please get in touch directly.{% endif %}
    You can {{ "make changes" if booking.can_reschedule else "cancel" }} here until
    {{ display.format_date_time(booking.appointment.start_at - business.notice_period, business.profile) }}.
  </p>
  {% else %}
  <p class="secondary">It’s too close to your appointment to change it here. Please get in touch directly.</p>
  {% endif %}
  {% elif business.settings.enabled %}
  <a class="button primary" href="{{ url_for('.show_booking_page', slug=business.user.booking_slug) }}">Book another time</a>
  {% endif %}
</div>
{% endblock %}
