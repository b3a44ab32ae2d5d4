<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Tallyday dev inbox</title>
    <style>
      body { max-width: 640px; margin: 24px auto; padding: 0 16px; background: #f8faf7; color: #111827; font: 15px/1.4 system-ui, sans-serif; }
      article { margin: 12px 0; padding: 16px; border: 1px solid #e5ede8; border-radius: 16px; background: #fff; }
      h2 { margin: 8px 0 0; font-size: 16px; }
      p { margin: 8px 0 0; white-space: pre-wrap; overflow-wrap: anywhere; }
      a { color: #417351; }
      small { color: #5f6b66; }
      b { margin-right: 4px; padding: 2px 8px; border-radius: 8px; background: #eef5e8; color: #417351; text-transform: uppercase; }
      form { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 12px; }
      button { padding: 8px 14px; border: 0; border-radius: 18px; background: #417351; color: #fff; font: inherit; cursor: pointer; }
      button.secondary { background: #eef5e8; color: #417351; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    {% for invite in invites %}
    <article>
      <small><b>Telegram invite</b> from {{ invite.email }}</small>
      <h2>For {{ invite.name or ("one booking" if invite.appointment_id else "the owner") }}</h2>
      <form method="post" action="{{ url_for('dev_telegram.simulate_action') }}">
        <button name="text" value="/start {{ invite.token }}">Press Start</button>
      </form>
    </article>
    {% endfor %}
    {% for message in messages %}
    <article>
      <small><b>{{ message.channel }}</b> to {{ message.recipient }} · {{ message.sent_at.strftime("%b %d, %H:%M:%S") }} UTC</small>
      {% if message.subject %}<h2>{{ message.subject }}</h2>{% endif %}
      <p>{{ message.body | urlize }}</p>
      {% if message.channel == "telegram" %}
      <form method="post" action="{{ url_for('dev_telegram.simulate_action') }}">
        <input type="hidden" name="chat_id" value="{{ message.recipient }}" />
        {% for button in message.buttons %}
        <button name="callback_data" value="{{ button.callback_data }}">{{ button.text }}</button>
        {% endfor %}
        <button class="secondary" name="text" value="/stop">Send /stop</button>
        <button class="secondary">Block the bot</button>
      </form>
      {% endif %}
    </article>
    {% else %}
    <p>Mail, SMS and Telegram messages that the server sends appear here.</p>
    {% endfor %}
  </body>
</html>
