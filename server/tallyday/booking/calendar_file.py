"""The iCalendar file behind "Add to calendar"."""

from typing import cast

from icalendar import Calendar, Event

from tallyday.booking.display import format_service_names
from tallyday.booking.self_service import Booking


def build_calendar_file(booking: Booking) -> bytes:
    appointment, profile = booking.appointment, booking.business.profile
    service_names = format_service_names(profile.user_id, appointment)
    event = Event()
    event.add("uid", str(appointment["id"]))
    # A calendar replaces an event whose UID it knows only when SEQUENCE has grown.
    age = appointment["updated_at"] - appointment["created_at"]
    event.add("sequence", max(0, int(age.total_seconds())))
    event.add("dtstamp", appointment["updated_at"])
    event.add("dtstart", appointment["start_at"])
    event.add("dtend", appointment["end_at"])
    event.add("summary", " at ".join(filter(None, [service_names, profile.business_name])))
    event.add("description", f"View, change or cancel: {booking.url}")
    event.add("status", get_event_status(appointment["status"]))
    if profile.business_address:
        event.add("location", profile.business_address)

    calendar = Calendar()
    calendar.add("prodid", "-//Tallyday//Booking//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return cast(bytes, calendar.to_ical())


def get_event_status(status: str) -> str:
    return {"pending_online": "TENTATIVE", "cancelled": "CANCELLED"}.get(status, "CONFIRMED")
