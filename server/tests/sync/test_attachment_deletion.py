from tests.support.factories import (
    build_appointment,
    build_client,
    build_delete,
    build_edit,
    build_row,
    build_upsert,
)


def push_client_with_attachment(owner):
    client = build_client()
    attachment = build_row(owner_type="client", owner_id=client["id"])
    owner.push_ops(build_upsert("clients", client), build_upsert("attachments", attachment))
    return client, attachment


def test_deleting_an_owner_deletes_only_its_attachments(owner):
    client, _ = push_client_with_attachment(owner)
    _, other_attachment = push_client_with_attachment(owner)

    owner.push_ops(build_delete("clients", client))

    assert [row["id"] for row in owner.pull_rows("attachments")] == [other_attachment["id"]]


def test_attachment_pushed_after_its_owner_was_deleted_is_deleted(owner):
    appointment = build_appointment()
    attachment = build_row(owner_type="appointment", owner_id=appointment["id"])
    owner.push_ops(build_delete("appointments", appointment))

    owner.push_ops(build_upsert("attachments", attachment))

    last_change = owner.pull_page()["changes"][-1]
    assert (last_change["op"], last_change["row_id"]) == ("delete", attachment["id"])


def test_client_that_is_archived_instead_of_deleted_keeps_its_attachments(owner):
    client, attachment = push_client_with_attachment(owner)
    owner.push_ops(build_upsert("appointments", build_appointment(client_id=client["id"])))

    owner.push_ops(build_delete("clients", client))

    assert owner.pull_row("attachments", attachment["id"]) is not None


def test_attachment_moved_in_the_batch_that_deletes_its_owner_is_kept(owner):
    duplicate, attachment = push_client_with_attachment(owner)
    target = build_client()

    owner.push_ops(
        build_upsert("clients", target),
        build_edit("attachments", attachment, owner_id=target["id"]),
        build_delete("clients", duplicate),
    )

    assert owner.pull_row("attachments", attachment["id"])["owner_id"] == target["id"]


def test_remote_file_id_with_a_path_separator_is_rejected(owner):
    _, attachment = push_client_with_attachment(owner)

    [rejection] = owner.push_ops(build_edit("attachments", attachment, remote_file_id="../about"))

    assert rejection["error"] == "invalid"
