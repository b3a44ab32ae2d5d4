import pytest

from tallyday.booking.submissions import MAX_OPEN_REQUESTS_PER_PHONE
from tests.support.booking import build_instant
from tests.support.factories import build_client, build_service


def test_request_creates_pending_appointment(page):
    response = page.submit_request()

    assert (response.status_code, response.json["status"]) == (201, "pending_online")
    assert page.get_appointment()["status"] == "pending_online"


def test_request_notifies_owner(page):
    page.submit_request()

    assert page.list_notification_kinds() == ["booking_requested"]


def test_auto_accept_creates_booked_appointment(page):
    page.update_settings(auto_accept=True)

    assert page.submit_request().json["status"] == "booked"
    assert page.list_notification_kinds() == ["booking_accepted"]


def test_auto_accept_emails_confirmation_with_link(page):
    page.update_settings(auto_accept=True)

    path = page.book_slot(email="ana@example.com")

    [message] = page.owner.pull_rows("messages")
    assert message["body"].endswith(path)


def test_price_and_duration_come_from_stored_services(page):
    color = page.add_row("services", build_service(duration_min=90, price_minor=8000))

    page.book_slot(service_ids=[page.service["id"], color["id"]], price_minor=1, duration_min=5)

    appointment = page.get_appointment()
    assert (appointment["price_minor"], appointment["end_at"]) == (10500, build_instant("12:00"))


def test_repeated_request_id_returns_first_result(page):
    submission = page.build_submission()
    first_response = page.submit_request(**submission)

    second_response = page.submit_request("11:00", request_id=submission["request_id"])

    assert second_response.json == first_response.json
    assert page.get_appointment()["start_at"] == build_instant("10:00")


@pytest.mark.parametrize("time", ["08:45", "10:05", "17:45"])
def test_time_outside_offered_slots_is_refused(page, time):
    assert page.submit_request(time).status_code == 409
    assert page.owner.pull_rows("clients") == []


def test_service_that_is_not_offered_is_refused(page):
    page.update_settings(service_ids=[])

    assert page.submit_request().json["error"] == "service_not_offered"


def test_services_in_two_currencies_are_refused(page):
    other_service = page.add_row("services", build_service(currency="EUR"))

    response = page.submit_request(service_ids=[page.service["id"], other_service["id"]])

    assert response.status_code == 422


def test_request_is_refused_while_booking_is_off(page):
    page.update_settings(enabled=False)

    assert page.submit_request().json["error"] == "booking_disabled"


def test_matching_client_is_reused_without_edits(page):
    page.add_row("clients", build_client(name="Zoë Keller"))
    clients = page.owner.pull_rows("clients")

    page.book_slot(name=" zoe  KELLER", email="zoe@example.com")

    assert page.owner.pull_rows("clients") == clients
    assert page.get_appointment()["client_id"] == clients[0]["id"]


def test_other_name_on_shared_phone_creates_client(page):
    page.add_row("clients", build_client(name="Ana"))

    page.book_slot(name="Leo\r\nPark\x00")

    assert [row["name"] for row in page.owner.pull_rows("clients")] == ["Ana", "Leo Park"]


@pytest.mark.parametrize("phone", ["202.555.0101", "1 202 555 0101", "\u202a+1 202-555-0101\u202c"])
def test_typed_phone_is_stored_as_e164(page, phone):
    page.book_slot(phone=phone, email="")

    assert page.owner.pull_rows("clients")[0]["phones"] == ["+12025550101"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", "555 0101"),
        ("phone", "none"),
        ("name", " "),
        ("email", "ana@"),
        ("note", "x" * 1001),
    ],
    ids=["local phone", "text as phone", "blank name", "partial email", "long note"],
)
def test_invalid_field_is_named(page, field, value):
    response = page.submit_request(**{field: value})

    assert response.status_code == 422
    assert response.json["detail"].startswith(f"{field}:")


def test_open_requests_are_limited_per_phone(page):
    for index in range(MAX_OPEN_REQUESTS_PER_PHONE):
        page.book_slot(f"{10 + index}:00")

    assert page.submit_request("17:00").json["error"] == "too_many_open_requests"
    assert page.submit_request("17:00", phone="202 555 0102").status_code == 201


def test_requests_are_limited_per_ip_address(page, settings, monkeypatch):
    monkeypatch.setattr(settings, "booking_ip_rate_limit", "1 per hour")
    page.book_slot()

    assert page.submit_request("11:00").json["error"] == "rate_limited"
