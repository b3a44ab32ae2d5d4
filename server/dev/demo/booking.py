"""An open booking page with one request that waits for an answer."""

from datetime import timedelta

from dev.demo.appointments import build_appointment
from dev.demo.business import DemoBusiness
from tallyday.models.appointments import Appointment
from tallyday.models.booking import BookingSettings
from tallyday.models.clients import Client
from tallyday.models.services import Service


def create_booking_request(business: DemoBusiness) -> None:
    writer = business.writer
    writer.user.booking_slug = f"juniper-{writer.user.booking_slug[:6]}"
    settings = writer.update_row(BookingSettings, writer.user.id, {"enabled": True})
    start_at = business.now.replace(hour=14, minute=30, second=0, microsecond=0)
    haircut = business.index_rows_by_name(Service)["Haircut"]
    request = {
        "client_id": business.index_rows_by_name(Client)["Chloe Bennett"]["id"],
        "schedule_id": settings["schedule_id"],
        "status": "pending_online",
        "source": "online",
        "note": "Just a trim, keeping the length.",
        "created_at": min(start_at, business.now) - timedelta(minutes=25),
    }
    writer.insert_row(Appointment, build_appointment(business, start_at, [haircut]) | request)
