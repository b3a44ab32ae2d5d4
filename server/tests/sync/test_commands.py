from tests.support.factories import build_client, build_upsert
from tests.support.restore import mark_restored


def test_device_ahead_of_a_restored_backup_pulls_new_changes(app, owner):
    device_cursor = owner.pull_page()["cursor"] + 500
    mark_restored(app)

    owner.push_ops(build_upsert("clients", build_client()))

    assert len(owner.pull_page(device_cursor)["changes"]) == 1
