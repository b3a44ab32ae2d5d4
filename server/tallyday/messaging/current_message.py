"""The check, just before sending, that a queued message is still true."""

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import aliased

from tallyday.extensions import db
from tallyday.messaging.outbox import Route
from tallyday.messaging.targets import find_current_target
from tallyday.models.appointments import Appointment
from tallyday.models.messaging import Delivery, Message

NewerMessage = aliased(Message)
IS_SUPERSEDED = exists().where(
    NewerMessage.user_id == Message.user_id,
    NewerMessage.appointment_id == Message.appointment_id,
    NewerMessage.kind == Message.kind,
    NewerMessage.created_at > Message.created_at,
)
IS_MOVED_OR_REASSIGNED = exists().where(
    Appointment.user_id == Message.user_id,
    Appointment.id == Message.appointment_id,
    (Appointment.start_at != Message.appointment_start_at)
    | (Appointment.client_id != Message.client_id),
)
SELECT_QUEUED_MESSAGE = select(Message).where(
    Message.user_id == bindparam("user_id"),
    Message.id == bindparam("message_id"),
    Message.status == "queued",
    ~IS_SUPERSEDED,
    ~IS_MOVED_OR_REASSIGNED,
)


def find_current_message(delivery: Delivery) -> Message | None:
    """Return None when the message is deleted, answered, superseded or outdated."""
    parameters = {"user_id": delivery.user_id, "message_id": delivery.message_id}
    message = db.session.scalar(SELECT_QUEUED_MESSAGE, parameters)
    if message is None or message.kind != "reminder":
        return message
    target = find_current_target(message)
    routes = [target.find_telegram_route(), target.find_sms_route()] if target else []
    return message if Route(delivery.channel, delivery.recipient) in routes else None
