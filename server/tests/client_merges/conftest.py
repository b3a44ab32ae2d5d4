from tests.support.reminders import advance_time, bot_api, business  # noqa: F401
