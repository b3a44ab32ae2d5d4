from urllib.parse import urlsplit
from uuid import UUID

import pytest

from dev.telegram_chat import TelegramChat
from tallyday.models.appointments import Appointment
from tallyday.sync.writer import open_user_writer
from tallyday.telegram.invites import create_invite_url
from tests.support.factories import (
    build_appointment,
    build_client,
    build_delete,
    build_document,
    build_edit,
    build_op,
    build_row,
    build_upsert,
)
from tests.support.reminders import CLIENT_CHAT, run_periodic_tasks

with_each_reference = pytest.mark.parametrize(
    ("table", "column", "build_values"),
    [
        ("appointments", "client_id", build_appointment),
        ("attachments", "owner_id", lambda: build_row(owner_type="client")),
        ("documents", "client_id", build_document),
        ("messages", "client_id", lambda: build_row(channel="sms", body="Hi")),
    ],
)


def build_merge(source, target):
    return build_op("clients", source["id"], "delete", source | {"merged_into_id": target["id"]})


def list_client_ids(owner):
    return [client["id"] for client in owner.pull_rows("clients")]


@pytest.fixture
def source(business):
    return business.add_client()


@pytest.fixture
def target(business):
    return business.add_client()


@with_each_reference
def test_row_that_the_device_has_not_pulled_moves(
    business, source, target, table, column, build_values
):
    row = business.save_row(table, build_values() | {column: source["id"]})

    business.owner.push_ops(build_merge(source, target))

    assert business.get_value(table, row, column) == target["id"]


@with_each_reference
def test_row_pushed_after_the_merge_moves(business, source, target, table, column, build_values):
    business.owner.push_ops(build_merge(source, target))

    row = business.save_row(table, build_values() | {column: source["id"]})

    assert business.get_value(table, row, column) == target["id"]


def test_row_pushed_after_two_merges_reaches_the_last_client(business, source, target):
    last_client = business.add_client()
    business.owner.push_ops(build_merge(source, target), build_merge(target, last_client))

    appointment = business.book_appointment(source)

    assert business.get_value("appointments", appointment, "client_id") == last_client["id"]


def test_offline_edit_of_a_moved_row_still_applies(business, source, target):
    appointment = business.book_appointment(source)
    offline_edit = build_edit("appointments", appointment, note="Bring photos")
    business.advance_time(minutes=1)
    business.owner.push_ops(build_merge(source, target))

    business.owner.push_ops(offline_edit)

    assert business.get_value("appointments", appointment, "note") == "Bring photos"


def test_telegram_link_moves_to_a_client_created_in_the_same_push(business):
    source, target = business.add_client(CLIENT_CHAT), build_client()

    business.owner.push_ops(build_merge(source, target), build_upsert("clients", target))

    assert business.get_value("clients", target, "telegram_chat_id") == CLIENT_CHAT.id


def test_target_keeps_its_own_telegram_link(business):
    source, target = business.add_client(TelegramChat("777")), business.add_client(CLIENT_CHAT)

    business.owner.push_ops(build_merge(source, target))

    assert business.get_value("clients", target, "telegram_chat_id") == CLIENT_CHAT.id


def test_unused_telegram_invite_links_the_target(business, source, target):
    token = business.create_invite_token(source)
    business.owner.push_ops(build_merge(source, target))

    CLIENT_CHAT.send_text(f"/start {token}")

    assert business.get_value("clients", target, "telegram_chat_id") == CLIENT_CHAT.id


def test_opt_out_that_the_device_has_not_pulled_moves(business, target):
    source = business.add_client(CLIENT_CHAT)
    CLIENT_CHAT.send_text("/stop")

    business.owner.push_ops(build_merge(source, target))

    assert business.get_value("clients", target, "reminders_enabled") is False


def test_booking_keeps_its_telegram_link(business, source, target):
    appointment = business.book_appointment(source)
    with open_user_writer(UUID(business.owner.id)) as writer:
        url = create_invite_url(writer, appointment_id=UUID(appointment["id"]))
    CLIENT_CHAT.send_text(f"/start {url.partition('?start=')[2]}")

    business.owner.push_ops(
        build_merge(source, target), build_edit("appointments", appointment, client_id=target["id"])
    )

    assert business.get_value("appointments", appointment, "telegram_chat_id") == CLIENT_CHAT.id


def test_self_service_link_stays_valid(business, source, target, http_client):
    appointment = business.book_appointment(source)
    response = business.owner.http_client.post(f"/booking/appointments/{appointment['id']}/link")

    business.owner.push_ops(build_merge(source, target))

    assert http_client.get(urlsplit(response.json["url"]).path).status_code == 200


def test_sent_reminder_is_not_repeated(business, target):
    source = business.add_client(CLIENT_CHAT)
    business.book_appointment(source)
    run_periodic_tasks()

    business.owner.push_ops(build_merge(source, target))
    run_periodic_tasks()

    assert business.list_message_states() == [("telegram", "sent", None)]


def test_repeated_push_changes_nothing(business, source, target):
    business.owner.push_ops(build_merge(source, target))
    changes = business.owner.pull_page()["changes"]

    business.owner.push_ops(build_merge(source, target))

    assert business.owner.pull_page()["changes"] == changes


def test_opposite_merges_on_two_devices_leave_one_client(business, source, target):
    business.owner.push_ops(build_merge(source, target))

    business.owner.push_ops(build_merge(target, source))

    assert list_client_ids(business.owner) == [target["id"]]


def test_source_keeps_its_history_when_the_target_was_deleted(business, source, target):
    appointment = business.book_appointment(source)
    business.owner.push_ops(build_delete("clients", target))

    business.owner.push_ops(
        build_merge(source, target), build_edit("appointments", appointment, client_id=target["id"])
    )

    assert list_client_ids(business.owner) == [source["id"]]
    assert business.get_value("appointments", appointment, "client_id") == source["id"]


def test_merge_in_another_account_moves_nothing(business, source, target, other_owner):
    other_owner.push_ops(build_merge(source, target))

    appointment = business.book_appointment(source)

    assert business.get_value("appointments", appointment, "client_id") == source["id"]


def test_malformed_merged_into_id_is_rejected(business, source):
    [rejection] = business.owner.push_ops(build_merge(source, {"id": "not-a-uuid"}))

    assert "merged_into_id" in rejection["detail"]


def test_confirmation_moves_to_the_target(business, source, target):
    appointment = business.book_appointment(source)
    confirmation = {"client_id": source["id"], "start_at": appointment["start_at"]}
    with open_user_writer(UUID(business.owner.id)) as writer:
        writer.update_row(Appointment, UUID(appointment["id"]), {"confirmation": confirmation})

    business.owner.push_ops(build_merge(source, target))

    expected = confirmation | {"client_id": target["id"]}
    assert business.get_value("appointments", appointment, "confirmation") == expected
