"""Tells a client what the owner decided about their online booking."""

from tallyday.booking.business import load_business
from tallyday.booking.links import ensure_self_service_url
from tallyday.clock import get_current_time
from tallyday.messaging.booking_updates import enqueue_booking_update, find_latest_update_body
from tallyday.messaging.formatting import format_date_time
from tallyday.models.booking import BookingRequest
from tallyday.models.clients import Client
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter

# Subject and body. They quote nothing that a visitor typed, since the address is unverified.
CONFIRMED = (
    "Your booking is confirmed",
    "Your appointment{business} on {start} is confirmed.\nView, change or cancel: {url}",
)
DECLINED = (
    "Your booking request was declined",
    "Sorry, your appointment{business} on {start} could not be confirmed.\nDetails: {url}",
)
CANCELLED = (
    "Your booking was cancelled",
    "Sorry, your appointment{business} on {start} was cancelled.\nDetails: {url}",
)
MESSAGES_BY_TRANSITION = {
    ("pending_online", "booked"): CONFIRMED,
    ("pending_online", "cancelled"): DECLINED,
    ("booked", "cancelled"): CANCELLED,
    ("cancelled", "booked"): CONFIRMED,
}


def find_email(writer: UserWriter, appointment: Row) -> str | None:
    """Prefer the address that the visitor typed to the one on the client's card."""
    request = writer.find_row(BookingRequest, appointment["id"]) or {}
    client = writer.find_row(Client, appointment["client_id"]) or {}
    return request.get("email") or client.get("email")


def announce_outcome(writer: UserWriter, previous: Row, appointment: Row) -> None:
    message = MESSAGES_BY_TRANSITION.get((previous["status"], appointment["status"]))
    is_upcoming = appointment["start_at"] > get_current_time()
    if message and previous["source"] == "online" and is_upcoming:
        enqueue_outcome(writer, appointment, message)


def enqueue_outcome(writer: UserWriter, appointment: Row, message: tuple[str, str]) -> None:
    subject, template = message
    profile = load_business(writer.user.id).profile
    body = template.format(
        business=f" at {profile.business_name}" if profile.business_name else "",
        start=format_date_time(appointment["start_at"], profile),
        url=ensure_self_service_url(writer, appointment["id"]),
    )
    may_be_recovered = writer.user.is_restored_after(appointment["updated_at"])
    if may_be_recovered and find_latest_update_body(writer.user.id, appointment["id"]) == body:
        return
    enqueue_booking_update(writer, appointment, subject, body, find_email(writer, appointment))
