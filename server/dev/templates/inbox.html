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
      h2 { margin: 4px 0; font-size: 16px; }
      p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
      small { color: #5f6b66; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    {% for message in messages %}
    <article>
      <small>{{ message.channel }} to {{ message.recipient }} · {{ message.sent_at.strftime("%b %d, %H:%M:%S") }} UTC</small>
      <h2>{{ message.subject }}</h2>
      <p>{{ message.body }}</p>
    </article>
    {% else %}
    <p>Messages that the server sends appear here.</p>
    {% endfor %}
  </body>
</html>
