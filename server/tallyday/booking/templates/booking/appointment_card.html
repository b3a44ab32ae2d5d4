{% from "booking/macros.html" import icon %}
{% set appointment = booking.appointment %}
{% set profile = booking.business.profile %}
<ul class="card facts">
  <li>
    {{ icon("calendar") }}
    <span class="row-text">
      <strong>{{ display.format_date_time(appointment.start_at, profile) }}</strong>
      <span class="caption">
        Until {{ display.format_time(appointment.end_at, profile) }} · {{ display.describe_time_zone(profile.time_zone) }}
      </span>
    </span>
  </li>
  <li>
    {{ icon("tag") }}
    <span class="row-text">
      <strong><bdi>{{ display.format_service_names(profile.user_id, appointment) }}</bdi></strong>
      <span class="caption">{{ display.format_price(appointment.price_minor, appointment.currency, profile) }}</span>
    </span>
  </li>
</ul>
