{% extends "booking/layout.html" %}
{% from "booking/macros.html" import state %}
{% set business = booking.business %}

{% block page_name %}Cancel your booking{% endblock %}

{% block content %}
<form class="page stack" method="post">
  {% call state("alert", "Cancel this booking?", "error") %}
  <p>Your time will be offered to other clients.</p>
  {% endcall %}
  {% include "booking/appointment_card.html" %}
  <button class="button destructive">Yes, cancel it</button>
  <a class="button primary" href="{{ url_for('.show_status', token=booking.token) }}">Keep my booking</a>
</form>
{% endblock %}
