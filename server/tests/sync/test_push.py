from uuid import uuid4

import pytest

from tests.support.factories import (
    build_appointment,
    build_client,
    build_delete,
    build_edit,
    build_service,
    build_upsert,
    format_time_from_now,
)


@pytest.fixture
def client(owner):
    row = build_client(note="Original")
    owner.push_ops(build_upsert("clients", row))
    return row


def test_later_upsert_wins(owner, client):
    owner.push_ops(build_edit("clients", client, note="Later"))

    assert owner.pull_row("clients", client["id"])["note"] == "Later"


def test_earlier_upsert_is_acknowledged_and_ignored(owner, client):
    earlier_row = client | {"note": "Earlier", "updated_at": format_time_from_now(hours=-1)}

    assert owner.push_ops(build_upsert("clients", earlier_row)) == []
    assert owner.pull_row("clients", client["id"])["note"] == "Original"


def test_repeated_push_creates_no_revision(owner, client):
    cursor = owner.pull_page()["cursor"]

    owner.push_ops(build_upsert("clients", client))

    assert owner.pull_page(cursor)["changes"] == []


def test_ops_on_one_row_apply_in_order(owner):
    row = build_client()

    owner.push_ops(build_upsert("clients", row), build_edit("clients", row, note="Second"))

    assert owner.pull_row("clients", row["id"])["note"] == "Second"


def test_omitted_column_keeps_its_stored_value(owner, client):
    owner.push_ops(build_edit("clients", client, name="Anna"))

    assert owner.pull_row("clients", client["id"])["note"] == "Original"


def test_created_at_never_changes(owner, client):
    owner.push_ops(build_edit("clients", client, created_at="2020-01-01T00:00:00.000Z"))

    assert owner.pull_row("clients", client["id"])["created_at"] == client["created_at"]


def test_server_owned_column_is_ignored(owner, client):
    owner.push_ops(build_edit("clients", client, telegram_chat_id="42"))

    assert owner.pull_row("clients", client["id"])["telegram_chat_id"] is None


def test_delete_wins_over_a_later_upsert(owner, client):
    owner.push_ops(build_delete("clients", client))

    assert owner.push_ops(build_edit("clients", client, note="Later")) == []
    assert owner.pull_row("clients", client["id"]) is None


def test_deleting_a_client_with_history_archives_the_client(owner, client):
    owner.push_ops(build_upsert("appointments", build_appointment(client_id=client["id"])))

    assert owner.push_ops(build_delete("clients", client)) == []
    assert owner.pull_row("clients", client["id"])["archived"] is True


def test_deleting_an_archived_client_with_history_creates_a_revision(owner):
    client = build_client(archived=True)
    appointment = build_appointment(client_id=client["id"])
    owner.push_ops(build_upsert("clients", client), build_upsert("appointments", appointment))
    cursor = owner.pull_page()["cursor"]

    owner.push_ops(build_delete("clients", client))

    assert [change["op"] for change in owner.pull_page(cursor)["changes"]] == ["upsert"]


def test_client_is_deleted_when_the_same_push_moves_the_history(owner, client):
    appointment = build_appointment(client_id=client["id"])
    owner.push_ops(build_upsert("appointments", appointment))

    owner.push_ops(
        build_delete("clients", client),
        build_edit("appointments", appointment, client_id=str(uuid4())),
    )

    assert owner.pull_row("clients", client["id"]) is None


def test_invalid_op_does_not_fail_the_batch(owner):
    valid_row = build_client()

    owner.push_ops(
        build_upsert("clients", build_client(name="")), build_upsert("clients", valid_row)
    )

    assert [row["id"] for row in owner.pull_rows("clients")] == [valid_row["id"]]


@pytest.mark.parametrize(
    ("op", "expected_cause"),
    [
        (build_upsert("users", build_client()), "table"),
        (build_upsert("clients", build_client(id="1")), "row_id"),
        (build_upsert("clients", build_client()) | {"op": "merge"}, "op"),
        (build_upsert("clients", build_client()) | {"payload": None}, "payload"),
        (build_upsert("clients", build_client()) | {"payload": [1]}, "payload"),
        (build_upsert("clients", build_client(updated_at="yesterday")), "updated_at"),
        (build_upsert("clients", build_client(name="A\x00")), "name"),
        (build_upsert("clients", build_client(name="A\ud83d")), "name"),
        (build_upsert("clients", build_client(phones=["555"])), "phones"),
        (build_upsert("services", build_service(duration_min=721)), "duration_min"),
        (build_upsert("services", build_service(price_minor=25.5)), "price_minor"),
        (build_upsert("services", build_service(price_minor=2**63)), "price_minor"),
        (build_upsert("appointments", build_appointment(end_at="2020-01-01T00:00:00Z")), "end_at"),
        (build_upsert("profiles", build_client()), "row_id"),
        (build_delete("accounts", build_client()), "cannot be deleted"),
    ],
)
def test_invalid_op_is_rejected_with_its_cause(owner, op, expected_cause):
    [rejection] = owner.push_ops(op)

    assert (rejection["op_id"], rejection["error"]) == (op["id"], "invalid")
    assert expected_cause in rejection["detail"]


def test_clock_skew_fails_the_whole_push(owner):
    future_row = build_client(updated_at=format_time_from_now(minutes=6))
    ops = [build_upsert("clients", build_client()), build_upsert("clients", future_row)]

    response = owner.http_client.post("/sync/push", json={"ops": ops})

    assert (response.status_code, response.json["error"]) == (409, "clock_skew")
    assert response.json["server_time"] <= format_time_from_now()
    assert owner.pull_rows("clients") == []
