"""The routes that the public pages call. They need no account."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request
from pydantic import field_validator

from tallyday.booking.availability import list_page_slots
from tallyday.booking.logo import load_logo
from tallyday.booking.schemas import (
    BookingResponse,
    BookingSubmission,
    DateRange,
    RescheduleRequest,
    SlotsQuery,
    SlotsResponse,
)
from tallyday.booking.self_service import list_reschedule_slots, reschedule_booking
from tallyday.booking.submissions import submit_booking
from tallyday.context import get_settings
from tallyday.extensions import limiter

blueprint = APIBlueprint("booking_public", __name__)


class RepeatedSlotsQuery(SlotsQuery):
    @field_validator("service_id", mode="before")
    @classmethod
    def read_repeated_values(cls, _first_value: object) -> list[str]:
        """APIFlask passes pydantic only one value of a repeated parameter."""
        return request.args.getlist("service_id")


def get_booking_rate_limit() -> str:
    return get_settings().booking_ip_rate_limit


@blueprint.get("/book/<slug>/slots")
@blueprint.input(RepeatedSlotsQuery, location="query", arg_name="query")
@blueprint.output(SlotsResponse)
def get_slots(slug: str, query: SlotsQuery) -> Response:
    return Response(list_page_slots(slug, query).model_dump_json(), mimetype="application/json")


@blueprint.post("/book/<slug>/requests")
@limiter.limit(get_booking_rate_limit)
@blueprint.input(BookingSubmission, arg_name="body")
@blueprint.output(BookingResponse, status_code=201)
@blueprint.doc(responses=[409, 429])
def create_booking(slug: str, body: BookingSubmission) -> BookingResponse:
    return submit_booking(slug, body)


@blueprint.get("/manage/<token>/slots")
@blueprint.input(DateRange, location="query", arg_name="query")
@blueprint.output(SlotsResponse)
@blueprint.doc(responses=[409])
def get_reschedule_slots(token: str, query: DateRange) -> SlotsResponse:
    return list_reschedule_slots(token, query)


@blueprint.post("/manage/<token>/reschedule")
@limiter.limit(get_booking_rate_limit)
@blueprint.input(RescheduleRequest, arg_name="body")
@blueprint.output(BookingResponse)
@blueprint.doc(responses=[409, 429])
def move_booking(token: str, body: RescheduleRequest) -> BookingResponse:
    return reschedule_booking(token, body.start_at)


@blueprint.get("/logos/<uuid:logo_id>.webp")
@blueprint.doc(hide=True)
def get_logo(logo_id: UUID) -> Response:
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(load_logo(logo_id), mimetype="image/webp", headers=headers)
