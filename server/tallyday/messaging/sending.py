"""Sends due deliveries, and stores each outcome on the delivery as soon as it is known."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.messaging.current_message import find_current_message
from tallyday.messaging.delivery_queue import claim_delivery, pause_channel
from tallyday.messaging.providers import DeliveryError, call_provider
from tallyday.messaging.sms_limit import reserve_sms
from tallyday.models.messaging import Delivery

# Bounds how long a worker takes to shut down.
MAX_DELIVERIES_PER_RUN = 100
RETRY_DELAYS_SECONDS = [15, 30, 60, 120, 300, 600]

logger = logging.getLogger(__name__)


@contextmanager
def use_autocommit() -> Iterator[None]:
    """Commit each statement as it runs, so no transaction is open during a provider call."""
    db.session.close()
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    try:
        yield
    finally:
        db.session.close()


def send_due_deliveries(channel: str) -> None:
    with use_autocommit():
        for _ in range(MAX_DELIVERIES_PER_RUN):
            delivery = claim_delivery(channel)
            if delivery is None:
                return
            attempt_delivery(delivery)
            db.session.flush()


def attempt_delivery(delivery: Delivery) -> None:
    message = find_current_message(delivery) if delivery.message_id else None
    if delivery.message_id and message is None:
        delivery.outcome = "dropped"
        return
    try:
        check_delivery_limits(delivery)
        call_provider(delivery, message)
    except DeliveryError as error:
        logger.warning("Delivery %s failed: %s", delivery.id, error.__cause__ or error)
        store_failure(delivery, error)
    else:
        delivery.outcome, delivery.error = "sent", None


def check_delivery_limits(delivery: Delivery) -> None:
    if delivery.expires_at <= get_current_time():
        raise DeliveryError(delivery.error or "expired", is_permanent=True)
    is_new_sms = delivery.channel == "sms" and delivery.attempt_count == 1
    if is_new_sms and not reserve_sms(delivery.user_id):
        raise DeliveryError("sms_limit_reached", is_permanent=True)


def store_failure(delivery: Delivery, error: DeliveryError) -> None:
    delay_index = min(delivery.attempt_count, len(RETRY_DELAYS_SECONDS)) - 1
    delay_seconds = error.retry_after_seconds or RETRY_DELAYS_SECONDS[delay_index]
    retry_at = get_current_time() + timedelta(seconds=delay_seconds)
    delivery.error, delivery.next_attempt_at = error.code, retry_at
    if error.is_permanent or retry_at >= delivery.expires_at:
        delivery.outcome = "failed"
    if error.retry_after_seconds:
        # The rate limit applies to the bot, so the other messages wait too.
        pause_channel(delivery.channel, retry_at)
