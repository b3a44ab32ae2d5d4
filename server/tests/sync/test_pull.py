from tallyday.sync.schemas import PullResponse
from tests.support.factories import (
    build_appointment,
    build_client,
    build_delete,
    build_service,
    build_upsert,
)


def test_pulled_row_equals_the_pushed_row(owner):
    appointment = build_appointment(note='Zoë said "hi" \\ 💇\n')
    owner.push_ops(build_upsert("appointments", appointment))

    assert owner.pull_row("appointments", appointment["id"]).items() >= appointment.items()


def test_page_matches_the_published_schema(owner):
    page = owner.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_changes_follow_revision_order_across_tables(owner):
    cursor = owner.pull_page()["cursor"]
    owner.push_ops(build_upsert("services", build_service()))
    owner.push_ops(build_delete("appointments", build_appointment()))
    owner.push_ops(build_upsert("clients", build_client()))

    changes = owner.pull_page(cursor)["changes"]

    assert [change["table"] for change in changes] == ["services", "appointments", "clients"]


def test_deleted_row_is_pulled_without_a_payload(owner):
    client = build_client()
    owner.push_ops(build_upsert("clients", client))
    cursor = owner.pull_page()["cursor"]
    owner.push_ops(build_delete("clients", client))

    assert owner.pull_page(cursor)["changes"] == [
        {"table": "clients", "row_id": client["id"], "op": "delete", "payload": None}
    ]


def test_pages_hold_at_most_5000_changes(owner):
    cursor = owner.pull_page()["cursor"]
    for _ in range(13):
        owner.push_ops(*(build_upsert("clients", build_client()) for _ in range(400)))

    first_page = owner.pull_page(cursor)
    second_page = owner.pull_page(first_page["cursor"])

    assert (len(first_page["changes"]), first_page["has_more"]) == (5000, True)
    assert (len(second_page["changes"]), second_page["has_more"]) == (200, False)


def test_pull_without_changes_keeps_the_cursor(owner):
    cursor = owner.pull_page()["cursor"]

    assert owner.pull_page(cursor)["cursor"] == cursor
