{% from "booking/macros.html" import icon, state %}
<noscript><p class="notice">Turn on JavaScript to see the free times.</p></noscript>
<div
  id="time-picker"
  data-locale="{{ display.get_browser_locale(business.profile) }}"
  data-time-zone="{{ business.profile.time_zone }}"
  data-first-date="{{ business.today }}"
  data-last-date="{{ business.last_bookable_date }}"
>
  <div data-view="loading" class="stack" role="progressbar" aria-label="Loading free times">
    <div class="skeleton skeleton-title"></div>
    <div class="days">{% for _ in range(7) %}<div class="skeleton"></div>{% endfor %}</div>
    <div class="times">{% for _ in range(12) %}<div class="skeleton"></div>{% endfor %}</div>
  </div>

  <div data-view="failed" role="alert" hidden>
    {% call state("alert", "Free times didn’t load", "warning") %}
    <p>Check your connection and try again.</p>
    <button id="retry-slots" type="button" class="button">Try again</button>
    {% endcall %}
  </div>

  <div data-view="empty" role="alert" hidden>
    {% call state("calendar", "No slots available") %}
    <p>Every time is taken for now. Please check again later or get in touch directly.</p>
    {% endcall %}
  </div>

  <div data-view="ready" class="stack" hidden>
    <div class="month">
      <h2 id="month-name" aria-live="polite">Choose a day</h2>
      <button id="previous-week" type="button" class="icon-button" aria-label="Previous week">{{ icon("previous") }}</button>
      <button id="next-week" type="button" class="icon-button" aria-label="Next week">{{ icon("next") }}</button>
    </div>
    <div id="days" class="days" role="radiogroup" aria-label="Day"></div>
    <h3 id="time-count" class="group-label" aria-live="polite">Free times</h3>
    <div id="times" class="times" role="radiogroup" aria-label="Time"></div>
    <p class="caption with-icon">
      {{ icon("globe") }} Times are in {{ display.describe_time_zone(business.profile.time_zone) }}
    </p>
  </div>

  <template id="day-template">
    <label class="tile"><input type="radio" name="day"><span class="caption"></span><strong></strong></label>
  </template>
  <template id="time-template">
    <label class="tile"><input type="radio" name="start_at"><strong></strong></label>
  </template>
</div>
