import pytest

from tests.support.factories import build_client, build_delete, build_edit, build_upsert


@pytest.fixture
def private_client(owner):
    row = build_client(name="Private")
    owner.push_ops(build_upsert("clients", row))
    return row


def test_user_cannot_pull_rows_of_another_user(private_client, other_owner):
    assert other_owner.pull_rows("clients") == []


def test_partial_upsert_does_not_reveal_columns_of_another_user(private_client, other_owner):
    other_owner.push_ops(build_edit("clients", private_client, note="Edited"))

    assert other_owner.pull_rows("clients") == []


def test_user_cannot_edit_a_row_of_another_user(owner, private_client, other_owner):
    row = build_client(id=private_client["id"], name="Changed", user_id=owner.id)

    other_owner.push_ops(build_upsert("clients", row))

    assert owner.pull_row("clients", private_client["id"])["name"] == "Private"


def test_user_cannot_delete_a_row_of_another_user(owner, private_client, other_owner):
    cursor = owner.pull_page()["cursor"]

    other_owner.push_ops(build_delete("clients", private_client))

    assert owner.pull_page(cursor)["changes"] == []
    assert owner.pull_row("clients", private_client["id"]) is not None
