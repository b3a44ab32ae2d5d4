"""A business with an open booking page, and the visitor who calls it."""

import json
from pathlib import Path
from urllib.parse import urlsplit
from uuid import UUID, uuid4

from tallyday.models.booking import BookingSettings
from tallyday.sync.writer import open_user_writer
from tests.support.factories import build_appointment, build_service, build_upsert

# A Monday. The default schedule works 09:00 to 18:00 on weekdays, in steps of 15 minutes.
DATE = "2027-02-01"


def load_cases(file_name):
    return json.loads((Path(__file__).parents[3] / "cases" / file_name).read_bytes())["cases"]


def build_instant(time, date=DATE):
    return f"{date}T{time}:00.000Z"


class BookingPage:
    def __init__(self, app, owner):
        self.owner = owner
        self.visitor = app.test_client()
        self.path = f"/book/{owner.pull_page()['user']['booking_slug']}"
        self.schedule_id = owner.pull_rows("work_schedules")[0]["id"]
        self.service = self.add_row("services", build_service())
        self.update_settings(enabled=True)

    def add_row(self, table, row):
        assert self.owner.push_ops(build_upsert(table, row)) == []
        return row

    def update_row(self, model, row_id, **changes):
        with open_user_writer(UUID(self.owner.id)) as writer:
            writer.update_row(model, UUID(row_id), changes)

    def update_settings(self, **changes):
        self.update_row(BookingSettings, self.owner.id, **changes)

    def add_appointment(self, **overrides):
        """Book 10:00 to 10:30 as the owner."""
        values = {"schedule_id": self.schedule_id, **overrides}
        return self.add_row("appointments", build_appointment(**values))

    def request_slots(self, date=DATE, **overrides):
        query = {"service_id": self.service["id"], "start_date": date, "end_date": date}
        return self.visitor.get(f"{self.path}/slots", query_string=query | overrides)

    def list_slots(self, date=DATE, **overrides):
        return self.request_slots(date, **overrides).json["slots"]

    def build_submission(self, time="10:00", **overrides):
        return {
            "request_id": str(uuid4()),
            "service_ids": [self.service["id"]],
            "start_at": build_instant(time),
            "name": "Ana",
            "phone": "(202) 555-0101",
            **overrides,
        }

    def submit_request(self, time="10:00", **overrides):
        body = self.build_submission(time, **overrides)
        return self.visitor.post(f"{self.path}/requests", json=body)

    def book_slot(self, time="10:00", **overrides):
        """Return the path of the new appointment's self-service page."""
        response = self.submit_request(time, **overrides)
        assert response.status_code == 201, response.json
        return urlsplit(response.json["self_service_url"]).path

    def reschedule_booking(self, path, time):
        return self.visitor.post(f"{path}/reschedule", json={"start_at": build_instant(time)})

    def get_link_path(self, appointment):
        response = self.owner.http_client.post(f"/booking/appointments/{appointment['id']}/link")
        return urlsplit(response.json["url"]).path

    def get_appointment(self):
        [appointment] = self.owner.pull_rows("appointments")
        return appointment

    def list_notification_kinds(self):
        return [row["kind"] for row in self.owner.pull_rows("notifications")]
