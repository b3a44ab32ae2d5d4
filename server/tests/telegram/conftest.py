from tests.support.reminders import advance_time, bot_api, business, linked_client  # noqa: F401
