import pytest

from tests.support.factories import build_edit, build_service
from tests.support.reminders import run_periodic_tasks


@pytest.fixture
def send_reminder(business, linked_client, bot_api):
    """Return a function that sends one reminder from `template` and returns the Bot API call."""

    def send_template(template, **appointment_values):
        business.edit_settings(reminder_template=template)
        business.book_appointment(linked_client, **appointment_values)
        run_periodic_tasks()
        return bot_api.list_calls()[-1]

    return send_template


def test_text_uses_the_time_zone_and_locale_of_the_business(business, send_reminder):
    profile = {"id": business.owner.id}
    business.edit_row("profiles", profile, time_zone="Europe/Berlin", locale="de-DE")

    assert send_reminder("{date} {time}")["text"] == "Mo., 1. Feb. 11:00"


def test_services_are_listed_in_the_booked_order(business, send_reminder):
    services = [
        business.save_row("services", build_service(name=name)) for name in ("Cut", "Color")
    ]

    call = send_reminder("{service}", service_ids=[service["id"] for service in services])

    assert call["text"] == "Cut, Color"


def test_link_opens_the_self_service_page(send_reminder, http_client):
    url = send_reminder("{link}")["text"]

    assert http_client.get(url).status_code == 200


def test_markup_is_sent_as_plain_text(business, linked_client, send_reminder):
    business.edit_row("clients", linked_client, name="<b>*Ana*</b> {time}")

    call = send_reminder("{client}")

    assert call["text"] == "<b>*Ana*</b> {time}"
    assert "parse_mode" not in call


def test_unknown_placeholder_is_refused(owner):
    edit = build_edit("reminder_settings", {"id": owner.id}, reminder_template="Hi {name}")

    [rejection] = owner.push_ops(edit)

    assert rejection["detail"].startswith("reminder_template:")
