"""Simulated owners and booking visitors, who call the API as the app and the page do."""

import re
from datetime import timedelta
from uuid import uuid4

from tallyday.clock import get_current_time
from tests.support.factories import build_client, build_edit, build_service, build_upsert

CYCLES_PER_TOKEN_REFRESH = 20


def parse_response(response):
    response.raise_for_status()
    return response.json()


class Owner:
    """Keeps each op until the server acknowledges it, and a copy of the rows that it has pulled."""

    def __init__(self, deployment):
        self.deployment = deployment
        self.session = self.sign_in(f"owner-{uuid4().hex}@example.com")
        self.pending_ops = []
        self.acknowledged_ops = []
        self.rows = {}
        self.cursor = 0
        self.cycle_count = 0
        self.service = build_service()
        self.open_booking_page()

    def sign_in(self, email):
        self.deployment.send_request("POST", "/auth/code", json={"email": email}).raise_for_status()
        message = next(item for item in reversed(self.deployment.emails) if item["To"] == email)
        code = re.search(r"\d{6}", message["Subject"]).group()
        body = {"email": email, "code": code, "time_zone": "UTC"}
        return parse_response(self.deployment.send_request("POST", "/auth/verify", json=body))

    def open_booking_page(self):
        settings = {"id": self.session["user"]["id"]}
        self.pending_ops += [
            build_upsert("services", self.service),
            build_edit("booking_settings", settings, enabled=True, auto_accept=True),
        ]
        self.send_pending_writes()

    def call_api(self, method, path, token_name="access_token", **options):
        headers = {"Authorization": f"Bearer {self.session[token_name]}"}
        return parse_response(
            self.deployment.send_request(method, path, headers=headers, **options)
        )

    def send_pending_writes(self):
        response = self.call_api("POST", "/sync/push", json={"ops": self.pending_ops})
        assert response["rejected_ops"] == []
        self.acknowledged_ops += self.pending_ops
        self.pending_ops = []

    def pull_changes(self):
        has_more = True
        while has_more:
            page = self.call_api("GET", "/sync/pull", params={"since": self.cursor})
            assert page["cursor"] > self.cursor or not page["has_more"]
            for change in page["changes"]:
                self.rows[change["table"], change["row_id"]] = change["payload"]
            self.cursor, has_more = page["cursor"], page["has_more"]

    def list_rows(self, table):
        return [row for (row_table, _row_id), row in self.rows.items() if row_table == table]

    def run_cycle(self, _random):
        self.cycle_count += 1
        if self.cycle_count % CYCLES_PER_TOKEN_REFRESH == 1:
            self.session |= self.call_api("POST", "/auth/refresh", token_name="refresh_token")
        self.pending_ops.append(build_upsert("clients", build_client()))
        self.send_pending_writes()
        self.pull_changes()


class Visitor:
    """Repeats a submission with the same request_id until the server answers it."""

    def __init__(self, owner):
        self.deployment = owner.deployment
        self.service_id = owner.service["id"]
        self.path = f"/book/{owner.session['user']['booking_slug']}"
        self.pending_submission = None
        self.accepted_submissions = []

    def list_slots(self):
        start_date = get_current_time().date() + timedelta(days=3)
        end_date = start_date + timedelta(days=30)
        query = {"service_id": self.service_id, "start_date": start_date, "end_date": end_date}
        response = self.deployment.send_request("GET", f"{self.path}/slots", params=query)
        return parse_response(response)["slots"]

    def choose_slot(self, random):
        self.deployment.send_request("GET", self.path).raise_for_status()
        # The page offers no slot once a free account has reached its document limit.
        if slots := self.list_slots():
            request_id = str(uuid4())
            self.pending_submission = {
                "request_id": request_id,
                "service_ids": [self.service_id],
                "start_at": random.choice(slots[:4]),
                "name": "Mia",
                "phone": f"+1202555{random.randrange(10_000):04d}",
                "email": f"visitor-{request_id}@example.com",
            }

    def send_pending_writes(self):
        submission = self.pending_submission
        if submission is None:
            return
        response = self.deployment.send_request("POST", f"{self.path}/requests", json=submission)
        is_slot_taken = response.status_code == 409
        if not is_slot_taken:
            response.raise_for_status()
            self.accepted_submissions.append(submission)
        self.pending_submission = None

    def run_cycle(self, random):
        if self.pending_submission is None:
            self.choose_slot(random)
        self.send_pending_writes()
