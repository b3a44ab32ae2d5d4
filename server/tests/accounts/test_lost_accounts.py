from uuid import uuid4

import jwt
import pytest
from flask_jwt_extended import create_refresh_token
from sqlalchemy import delete

from tallyday.extensions import db
from tallyday.models.users import User
from tests.support.account_deletion import delete_account, request_deletion_code
from tests.support.owner import sign_in_owner
from tests.support.restore import mark_restored


@pytest.fixture
def lost_owner(owner):
    db.session.execute(delete(User))
    db.session.commit()
    return owner


def get_refresh_token(owner):
    return owner.refresh_headers["Authorization"].removeprefix("Bearer ")


def test_lost_account_is_not_reported_as_deleted(lost_owner):
    assert lost_owner.http_client.get("/account").json["error"] == "unauthorized"


def test_refused_token_returns_the_id_of_a_lost_account(app, lost_owner):
    token = get_refresh_token(lost_owner)

    assert sign_in_owner(app, "owner@example.com", refused_token=token).id == lost_owner.id


def test_pull_from_an_earlier_cursor_returns_the_rows_of_a_recreated_account(app, lost_owner):
    owner = sign_in_owner(app, "owner@example.com", refused_token=get_refresh_token(lost_owner))

    assert owner.pull_page(since=1_000)["changes"] == owner.pull_page()["changes"]


def test_token_of_an_existing_account_gives_a_new_id(app, owner):
    token = get_refresh_token(owner)

    assert sign_in_owner(app, "other@example.com", refused_token=token).id != owner.id


def test_token_of_a_deleted_account_gives_a_new_id(app, owner):
    token = get_refresh_token(owner)
    delete_account(owner, request_deletion_code(owner))

    assert sign_in_owner(app, "owner@example.com", refused_token=token).id != owner.id


def test_wrongly_signed_token_gives_a_new_id(app, lost_owner):
    token = jwt.encode({"sub": lost_owner.id}, "another-deployment-secret-key-0123456789")

    assert sign_in_owner(app, "owner@example.com", refused_token=token).id != lost_owner.id


def refresh_with_token_older_than_deletion_records(http_client):
    token = create_refresh_token(str(uuid4()), additional_claims={"sid": str(uuid4())})
    return http_client.post("/auth/refresh", headers={"Authorization": f"Bearer {token}"})


def test_unrecorded_deletion_is_reported_when_no_restore_happened(http_client):
    response = refresh_with_token_older_than_deletion_records(http_client)

    assert response.json["error"] == "account_deleted"


@pytest.mark.usefixtures("other_owner")
def test_unrecorded_deletion_is_not_assumed_after_a_restore(app, http_client):
    mark_restored(app)

    response = refresh_with_token_older_than_deletion_records(http_client)

    assert response.json["error"] == "unauthorized"
