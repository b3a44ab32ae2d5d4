from tests.support.reminders import (  # noqa: F401
    advance_time,
    bot_api,
    business,
    linked_client,
    replace_gateways,
)
