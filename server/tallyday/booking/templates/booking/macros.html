{% macro icon(name) -%}
  {% set paths = {
    "alert": "M12 8v5m0 3.5v.01M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
    "calendar": "M8 3v4m8-4v4M4 10h16M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2",
    "check": "m5 13 4 4L19 7",
    "clock": "M12 7v5l3 2m6-2a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
    "close": "M6 6l12 12M18 6 6 18",
    "globe": "M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0H3m9-9c5 5 5 13 0 18-5-5-5-13 0-18",
    "next": "m9 6 6 6-6 6",
    "previous": "m15 6-6 6 6 6",
    "send": "M21 3 10 14M21 3l-7 18-4-7-7-4z",
    "tag": "M3 3h9l9 9-9 9-9-9zm5 5v.01",
  } -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}" /></svg>
{%- endmacro %}

{# A centered icon and heading, above the caller's content. #}
{% macro state(icon_name, title, tone="primary") -%}
  <div class="state">
    <span class="state-icon {{ tone }}">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    {{ caller() }}
  </div>
{%- endmacro %}

{# Further arguments become attributes of the input. #}
{% macro field(name, label, hint="") -%}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-error {{ name }}-hint"{{ kwargs | xmlattr }}>
    <p id="{{ name }}-error" class="field-error" role="alert"></p>
    <p id="{{ name }}-hint" class="caption">{{ hint }}</p>
  </div>
{%- endmacro %}
