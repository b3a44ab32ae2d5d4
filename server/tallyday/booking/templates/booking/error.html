{% extends "booking/layout.html" %}
{% from "booking/macros.html" import state %}
{% set heading, message = {
  "not_found": ("This link doesn’t work", "It may be incomplete or no longer in use. Ask the business for a new one."),
  "change_not_allowed": ("This can’t be changed here", "Please get in touch with the business directly."),
}.get(code, ("That didn’t work", "Please try again in a little while.")) %}

{% block page_name %}{{ heading }}{% endblock %}

{% block content %}
<div class="page centered">
  {% call state("alert", heading, "warning") %}
  <p>{{ message }}</p>
  {% if code != "not_found" %}
  <a class="button" href="{{ url_for('.show_status', token=request.view_args.token) }}">Back to your appointment</a>
  {% endif %}
  {% endcall %}
</div>
{% endblock %}
