"""Eleven months of past appointments and one month of upcoming ones."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from dev.demo.business import DemoBusiness
from dev.demo.clients import CLIENT_NAMES
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.schedules import WorkSchedule
from tallyday.models.services import Service
from tallyday.sync.synced_table import Row


@dataclass(frozen=True)
class Visit:
    start_time: time
    client_name: str
    service_names: list[str]
    note: str = ""


TODAY_VISITS = [
    Visit(time(9), "Ana Torres", ["Haircut"]),
    Visit(time(9, 45), "Leo Park", ["Beard trim"]),
    Visit(time(10, 30), "Nora Whitfield", ["Treatment", "Blow-dry"], "Use the unscented mask."),
    Visit(time(12, 30), "Farah Nasser", ["Color"], "Same shade as last time"),
]
# At least 90 minutes apart, the duration of the longest combination.
START_TIMES = [time(9), time(10, 30), time(12), time(14), time(16)]
SERVICE_COMBINATIONS = [
    ["Haircut"],
    ["Beard trim", "Haircut"],
    ["Blow-dry"],
    ["Color"],
    ["Haircut", "Blow-dry"],
    ["Color"],
    ["Treatment", "Blow-dry"],
]


def plan_visits(business: DemoBusiness, day: date) -> list[Visit]:
    days_ahead = (day - business.now.date()).days
    if days_ahead == 0:
        return TODAY_VISITS
    if day.isoweekday() == 7:
        return []
    random = business.random
    visit_count = random.randint(2, 4) if abs(days_ahead) <= 7 else random.randint(0, 3)
    start_times = sorted(random.sample(START_TIMES, visit_count))
    client_indexes = random.sample(range(len(CLIENT_NAMES)), visit_count)
    return [
        Visit(start, CLIENT_NAMES[index], SERVICE_COMBINATIONS[index % len(SERVICE_COMBINATIONS)])
        for start, index in zip(start_times, client_indexes, strict=True)
    ]


def choose_status(business: DemoBusiness, end_at: datetime) -> str:
    if end_at > business.now:
        return "booked"
    if end_at.date() == business.now.date():
        return "completed"
    return business.random.choices(["completed", "cancelled", "no_show"], [92, 5, 3])[0]


def build_appointment(business: DemoBusiness, start_at: datetime, services: list[Row]) -> Row:
    end_at = start_at + timedelta(minutes=sum(service["duration_min"] for service in services))
    return {
        "start_at": start_at,
        "end_at": end_at,
        "service_ids": [service["id"] for service in services],
        "service_prices_minor": {service["id"]: service["price_minor"] for service in services},
        "price_minor": sum(service["price_minor"] for service in services),
        "currency": "USD",
        "status": choose_status(business, end_at),
        "created_at": min(start_at, business.now) - timedelta(days=business.random.randint(1, 45)),
    }


def create_appointments(business: DemoBusiness) -> None:
    clients = business.index_rows_by_name(Client)
    services = business.index_rows_by_name(Service)
    schedule = business.index_rows_by_name(WorkSchedule)["Studio"]
    appointments = []
    for day_offset in range(-335, 31):
        day = business.now.date() + timedelta(days=day_offset)
        for visit in plan_visits(business, day):
            start_at = datetime.combine(day, visit.start_time, business.now.tzinfo)
            visit_services = [services[name] for name in visit.service_names]
            appointments.append(
                {
                    **build_appointment(business, start_at, visit_services),
                    "client_id": clients[visit.client_name]["id"],
                    "schedule_id": schedule["id"],
                    "note": visit.note,
                }
            )
    business.writer.insert_rows(Appointment, appointments)
