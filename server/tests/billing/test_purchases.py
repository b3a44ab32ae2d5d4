from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyday.context import get_gateways
from tallyday.gateways.store_factory import create_store_gateways
from tests.support.account_deletion import delete_account, request_deletion_code
from tests.support.billing import get_account, get_plan, submit_play_purchase
from tests.support.factories import build_edit


def test_purchase_of_another_account_is_refused(owner, other_owner, play_store):
    play_store.set_purchase(owner.id)

    response = submit_play_purchase(other_owner)

    assert (response.status_code, response.json["error"]) == (409, "purchase_of_other_account")
    assert get_plan(other_owner) == "free"


def test_purchase_without_an_account_token_upgrades_one_account(owner, other_owner, play_store):
    play_store.set_purchase(account_token=None)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(submit_play_purchase, [owner, other_owner]))

    assert sorted([get_plan(owner), get_plan(other_owner)]) == ["free", "paid"]


def test_purchase_of_a_deleted_account_can_be_restored(owner, other_owner, play_store):
    play_store.set_purchase(owner.id)
    submit_play_purchase(owner)
    delete_account(owner, request_deletion_code(owner))

    submit_play_purchase(other_owner)

    assert get_plan(other_owner) == "paid"


def test_repeated_submission_changes_nothing(owner, play_store):
    play_store.set_purchase(owner.id)
    submit_play_purchase(owner)
    account = get_account(owner)

    assert submit_play_purchase(owner).status_code == 204
    assert get_account(owner) == account


def test_request_fields_cannot_set_the_plan(owner, play_store):
    play_store.set_purchase(owner.id, "EXPIRED", days_left=-1)

    submit_play_purchase(owner, plan="paid", status="active", expires_at="2999-01-01T00:00:00Z")

    assert get_plan(owner) == "free"


def test_pushed_profile_cannot_set_the_plan(owner):
    owner.push_ops(build_edit("profiles", owner.pull_row("profiles", owner.id), plan="paid"))

    assert get_plan(owner) == "free"


@pytest.mark.parametrize("token", ["", "..", "two words", "a" * 2001], ids=len)
def test_malformed_purchase_id_is_invalid(owner, play_store, token):
    assert submit_play_purchase(owner, token).status_code == 422


def test_submissions_are_rate_limited(owner, play_store):
    statuses = [submit_play_purchase(owner).status_code for _ in range(21)]

    assert statuses == [404] * 20 + [429]


def test_store_without_settings_is_unavailable(owner, monkeypatch):
    monkeypatch.delitem(get_gateways().stores, "play_store")

    assert get_account(owner)["integrations"]["play_store"] is False
    assert submit_play_purchase(owner).json["error"] == "store_unavailable"


def test_incomplete_app_store_settings_fail_at_start(settings, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.touch()

    with pytest.raises(ValueError, match="APP_STORE_ISSUER_ID"):
        create_store_gateways(settings.model_copy(update={"app_store_private_key_file": key_file}))
