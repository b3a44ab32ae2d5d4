"""A standing home visit that repeats every two weeks."""

from datetime import datetime, time, timedelta
from uuid import uuid4

from dev.demo.appointments import build_appointment
from dev.demo.business import DemoBusiness
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.schedules import WorkSchedule
from tallyday.models.services import Service

THURSDAY = 3
START_TIME = time(19)
VISIT_COUNT = 8


def create_series(business: DemoBusiness) -> None:
    tomorrow = business.now.date() + timedelta(days=1)
    first_date = tomorrow + timedelta(days=(THURSDAY - tomorrow.weekday()) % 7)
    first_start = datetime.combine(first_date, START_TIME, business.now.tzinfo)
    services = [business.index_rows_by_name(Service)["Blow-dry"]]
    shared_values = {
        "series_id": uuid4(),
        "series_frequency": "weekly",
        "client_id": business.index_rows_by_name(Client)["Vera Lund"]["id"],
        "schedule_id": business.index_rows_by_name(WorkSchedule)["Home visits"]["id"],
        "created_at": business.now - timedelta(days=2),
    }
    starts = [first_start + timedelta(weeks=2 * index) for index in range(VISIT_COUNT)]
    business.writer.insert_rows(
        Appointment,
        [
            build_appointment(business, start, services)
            | shared_values
            | {"series_date": start.date()}
            for start in starts
        ],
    )
