"""The demo business's profile, schedules and services."""

from dev.demo.business import DemoBusiness
from tallyday.models.schedules import WorkSchedule
from tallyday.models.services import Service
from tallyday.models.users import Profile

PROFILE = {"business_name": "Juniper Hair Studio", "business_address": "14 Alder Street"}

STUDIO_SCHEDULE = {
    "name": "Studio",
    "weekly_hours": [{"weekday": day, "start": "09:00", "end": "18:00"} for day in range(1, 7)],
    "slot_step_min": 30,
}
HOME_VISIT_SCHEDULE = {
    "name": "Home visits",
    "weekly_hours": [{"weekday": day, "start": "18:30", "end": "21:00"} for day in (2, 4)],
    "slot_step_min": 30,
}

SERVICES = [
    {"name": "Haircut", "price_minor": 4000, "duration_min": 30, "color": "#4E9A62"},
    {"name": "Color", "price_minor": 12000, "duration_min": 90, "color": "#D0648C"},
    {"name": "Treatment", "price_minor": 4500, "duration_min": 30, "color": "#4C8BD4"},
    {"name": "Blow-dry", "price_minor": 3500, "duration_min": 30, "color": "#2BA5A5"},
    {"name": "Beard trim", "price_minor": 1500, "duration_min": 15, "color": "#DE9526"},
    {"name": "Perm", "price_minor": 9500, "duration_min": 90, "color": "#8B6FD0", "archived": True},
]


def create_studio(business: DemoBusiness) -> None:
    writer = business.writer
    writer.update_row(Profile, writer.user.id, PROFILE)
    writer.update_row(WorkSchedule, business.list_rows(WorkSchedule)[0]["id"], STUDIO_SCHEDULE)
    writer.insert_row(WorkSchedule, HOME_VISIT_SCHEDULE)
    writer.insert_rows(Service, [{**service, "currency": "USD"} for service in SERVICES])
