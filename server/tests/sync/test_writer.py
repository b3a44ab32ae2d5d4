from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from tallyday.models.clients import Client
from tallyday.sync.writer import open_user_writer
from tests.support.factories import build_client, build_upsert, format_time_from_now


def edit_on_server(owner, client, changes):
    owner.push_ops(build_upsert("clients", client))
    cursor = owner.pull_page()["cursor"]
    with open_user_writer(UUID(owner.id)) as writer:
        writer.update_row(Client, UUID(client["id"]), changes)
    [change] = owner.pull_page(cursor)["changes"]
    return change["payload"]


def test_server_edit_is_later_than_a_row_dated_in_the_future(owner):
    client = build_client(updated_at=format_time_from_now(minutes=4))

    edited_client = edit_on_server(owner, client, {"note": "Edited"})

    assert edited_client["updated_at"] > client["updated_at"]


def test_edit_of_a_server_owned_column_keeps_updated_at(owner):
    client = build_client(updated_at=format_time_from_now(hours=-1))

    edited_client = edit_on_server(owner, client, {"telegram_chat_id": "42"})

    assert edited_client["updated_at"] == client["updated_at"]


def test_concurrent_pushes_get_distinct_revisions(owner):
    cursor = owner.pull_page()["cursor"]
    ops = [build_upsert("clients", build_client()) for _ in range(16)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(owner.push_ops, ops))

    assert owner.pull_page(cursor)["cursor"] == cursor + 16
