"""The HTML pages that clients open. No GET request changes anything."""

from apiflask import APIBlueprint
from flask import redirect, render_template, url_for
from werkzeug import Response
from werkzeug.exceptions import TooManyRequests

from tallyday.booking import display
from tallyday.booking.availability import is_under_document_limit
from tallyday.booking.business import load_business_by_slug
from tallyday.booking.calendar_file import build_calendar_file
from tallyday.booking.offered_services import list_offered_services
from tallyday.booking.public_routes import get_booking_rate_limit
from tallyday.booking.self_service import (
    cancel_booking,
    check_reschedulable,
    create_telegram_url,
    load_booking,
)
from tallyday.errors import ApiError
from tallyday.extensions import limiter

blueprint = APIBlueprint(
    "booking_pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/booking-assets",
    enable_openapi=False,
)


@blueprint.context_processor
def get_template_helpers() -> dict[str, object]:
    return {"display": display}


@blueprint.errorhandler(ApiError)
def render_error_page(error: ApiError) -> tuple[str, int]:
    return render_template("booking/error.html", code=error.body["error"]), error.status_code


@blueprint.errorhandler(TooManyRequests)
def render_rate_limit_page(_error: TooManyRequests) -> tuple[str, int]:
    return render_template("booking/error.html", code="rate_limited"), 429


@blueprint.get("/book/<slug>", strict_slashes=False)
def show_booking_page(slug: str) -> tuple[str, int]:
    business = load_business_by_slug(slug)
    if not business.settings.enabled:
        return render_template("booking/closed.html", business=business), 404
    services = list_offered_services(business)
    if not (services and business.schedule and is_under_document_limit(business)):
        return render_template("booking/closed.html", business=business), 200
    return render_template("booking/book.html", business=business, services=services), 200


@blueprint.get("/manage/<token>")
def show_status(token: str) -> str:
    return render_template("booking/status.html", booking=load_booking(token))


@blueprint.get("/manage/<token>/appointment.ics")
def download_calendar_file(token: str) -> Response:
    return Response(build_calendar_file(load_booking(token)), mimetype="text/calendar")


@blueprint.get("/manage/<token>/reschedule")
def show_reschedule_page(token: str) -> str:
    booking = load_booking(token)
    check_reschedulable(booking)
    return render_template("booking/reschedule.html", booking=booking)


@blueprint.get("/manage/<token>/cancel")
def show_cancel_page(token: str) -> str | Response:
    booking = load_booking(token)
    if not booking.can_cancel:
        return redirect(url_for(".show_status", token=token))
    return render_template("booking/cancel.html", booking=booking)


@blueprint.post("/manage/<token>/cancel")
def submit_cancellation(token: str) -> Response:
    cancel_booking(token)
    return redirect(url_for(".show_status", token=token), 303)


@blueprint.post("/manage/<token>/telegram")
@limiter.limit(get_booking_rate_limit)
def open_telegram(token: str) -> Response:
    return redirect(create_telegram_url(token), 303)
