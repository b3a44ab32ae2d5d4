{% extends "booking/layout.html" %}
{% from "booking/macros.html" import state %}

{% block page_name %}{{ "No slots available" if business.settings.enabled else "Online booking is off" }}{% endblock %}

{% block content %}
<div class="page centered">
  {% call state("calendar", self.page_name()) %}
  <p>Please check again later, or get in touch directly to book.</p>
  {% endcall %}
</div>
{% endblock %}
