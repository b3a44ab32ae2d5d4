"""Turns a visitor's submission into an appointment."""

from uuid import UUID, uuid4

from sqlalchemy import and_, func, select

from tallyday.booking.availability import (
    SlotUnavailableError,
    check_slot,
    is_under_document_limit,
    sum_durations,
)
from tallyday.booking.business import (
    Business,
    check_booking_enabled,
    load_business,
    load_business_by_slug,
)
from tallyday.booking.links import ensure_self_service_url
from tallyday.booking.offered_services import select_services
from tallyday.booking.outcomes import CONFIRMED, enqueue_outcome
from tallyday.booking.schemas import BookingResponse, BookingSubmission
from tallyday.booking.visitors import find_client_id, parse_phone
from tallyday.clock import get_current_time
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.booking import BookingRequest
from tallyday.models.clients import Client
from tallyday.notifications.service import notify_owner
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter, open_user_writer

MAX_OPEN_REQUESTS_PER_PHONE = 5


def submit_booking(slug: str, submission: BookingSubmission) -> BookingResponse:
    with open_user_writer(load_business_by_slug(slug).user.id) as writer:
        request = find_request(writer.user.id, submission.request_id)
        if request is None:
            request = create_request(writer, submission)
        url = ensure_self_service_url(writer, request["id"])
        return BookingResponse(status=request["initial_status"], self_service_url=url)


def find_request(user_id: UUID, request_id: UUID) -> Row | None:
    statement = select(BookingRequest.__table__).filter_by(user_id=user_id, request_id=request_id)
    row = db.session.execute(statement).mappings().one_or_none()
    return None if row is None else dict(row)


def create_request(writer: UserWriter, submission: BookingSubmission) -> Row:
    business = load_business(writer.user.id)
    check_booking_enabled(business)
    phone = parse_phone(submission.phone, business.profile.region)
    values = build_appointment(business, submission)
    check_open_request_count(writer.user.id, phone)

    existing_client_id = find_client_id(writer.user.id, submission.name, phone)
    client_id = existing_client_id or uuid4()
    if existing_client_id is None:
        client = {"name": submission.name, "phones": [phone], "email": submission.email}
        writer.insert_row(Client, {**client, "id": client_id})
    appointment = writer.insert_row(Appointment, {**values, "client_id": client_id})
    request_values = {
        "id": appointment["id"],
        "request_id": submission.request_id,
        "phone": phone,
        "email": submission.email,
        "initial_status": appointment["status"],
        "created_client_id": None if existing_client_id else client_id,
    }
    request = writer.insert_row(BookingRequest, request_values)

    if business.settings.auto_accept:
        notify_owner(writer, "booking_accepted", appointment)
        enqueue_outcome(writer, appointment, CONFIRMED)
    else:
        notify_owner(writer, "booking_requested", appointment)
    return request


def build_appointment(business: Business, submission: BookingSubmission) -> Row:
    """Return the appointment's values, or raise when the slot is not offered."""
    services = select_services(business, submission.service_ids)
    duration = sum_durations(services)
    if not is_under_document_limit(business):
        raise SlotUnavailableError
    check_slot(business, submission.start_at, duration)
    return {
        "schedule_id": business.settings.schedule_id,
        "start_at": submission.start_at,
        "end_at": submission.start_at + duration,
        "service_ids": [service.id for service in services],
        "service_prices_minor": {service.id: service.price_minor for service in services},
        "price_minor": sum(service.price_minor for service in services),
        "currency": services[0].currency,
        "status": business.initial_status,
        "source": "online",
        "note": submission.note or "",
    }


def check_open_request_count(user_id: UUID, phone: str) -> None:
    """A request is open while it is upcoming and nobody has changed its status."""
    is_requested_appointment = and_(
        Appointment.user_id == BookingRequest.user_id, Appointment.id == BookingRequest.id
    )
    open_count = db.session.execute(
        select(func.count())
        .join_from(BookingRequest, Appointment, is_requested_appointment)
        .where(
            BookingRequest.user_id == user_id,
            BookingRequest.phone == phone,
            Appointment.status == BookingRequest.initial_status,
            Appointment.start_at > get_current_time(),
        )
    ).scalar_one()
    if open_count >= MAX_OPEN_REQUESTS_PER_PHONE:
        detail = f"phone already has {MAX_OPEN_REQUESTS_PER_PHONE} open requests"
        raise ApiError(429, "too_many_open_requests", detail)
