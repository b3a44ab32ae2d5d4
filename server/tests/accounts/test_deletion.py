from datetime import timedelta

from sqlalchemy import select

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tests.support.account_deletion import delete_account, request_deletion_code
from tests.support.owner import request_code, sign_in_owner, verify_code

TABLES_WITHOUT_USER_DATA = {"deleted_accounts", "exchange_rates"}


def list_tables_with_rows():
    tables = db.metadata.sorted_tables
    return {table.name for table in tables if db.session.execute(select(table).limit(1)).first()}


def test_deletion_leaves_no_row_of_a_full_business(app, http_client):
    options = {"time_zone": "UTC", "has_demo_data": True}
    owner = sign_in_owner(app, http_client.post("/dev/accounts", json=options).json["email"])

    response = delete_account(owner, request_deletion_code(owner))

    assert response.status_code == 204
    assert list_tables_with_rows() <= TABLES_WITHOUT_USER_DATA


def test_every_user_id_column_cascades_on_delete():
    columns = [table.c.user_id for table in db.metadata.sorted_tables if "user_id" in table.c]

    for column in columns:
        assert "CASCADE" in {key.ondelete for key in column.foreign_keys}, column


def test_deletion_keeps_other_accounts(owner, other_owner):
    changes = other_owner.pull_page()["changes"]

    delete_account(owner, request_deletion_code(owner))

    assert other_owner.pull_page()["changes"] == changes


def test_other_device_learns_of_the_deletion(app, owner):
    other_device = sign_in_owner(app, "owner@example.com")
    delete_account(owner, request_deletion_code(owner))

    response = other_device.http_client.post("/auth/refresh", headers=other_device.refresh_headers)

    assert (response.status_code, response.json["error"]) == (401, "account_deleted")


def test_wrong_code_deletes_nothing(owner):
    wrong_code = "000001" if request_deletion_code(owner) == "000000" else "000000"

    assert delete_account(owner, wrong_code).json["error"] == "invalid_code"
    assert owner.pull_row("profiles", owner.id) is not None


def test_code_expires_after_ten_minutes(owner, time_machine):
    code = request_deletion_code(owner)
    time_machine.move_to(get_current_time() + timedelta(minutes=10, seconds=1))

    assert delete_account(owner, code).json["error"] == "code_expired"


def test_sign_in_code_cannot_delete_the_account(owner, http_client):
    code = request_code(http_client, "owner@example.com")

    assert delete_account(owner, code).json["error"] == "code_expired"


def test_deletion_code_cannot_sign_in(owner, http_client):
    code = request_deletion_code(owner)

    assert verify_code(http_client, "owner@example.com", code).json["error"] == "code_expired"
