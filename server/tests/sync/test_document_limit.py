from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import update

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.users import User
from tests.support.factories import (
    build_appointment,
    build_delete,
    build_document,
    build_edit,
    build_upsert,
    format_time_from_now,
)
from tests.support.owner import sign_in_owner


def create_appointments(owner, count, **overrides):
    rows = [build_appointment(**overrides) for _ in range(count)]
    assert owner.push_ops(*(build_upsert("appointments", row) for row in rows)) == []
    return rows


def push_appointment(owner, **overrides):
    rejections = owner.push_ops(build_upsert("appointments", build_appointment(**overrides)))
    return [rejection["error"] for rejection in rejections]


@pytest.mark.parametrize(
    ("kind", "expected_errors"),
    [("sale", ["over_limit"]), ("purchase", ["over_limit"]), ("adjustment", [])],
)
def test_sales_and_purchases_count_toward_the_limit(owner, kind, expected_errors):
    create_appointments(owner, 19)
    owner.push_ops(build_upsert("documents", build_document(kind=kind)))

    assert push_appointment(owner) == expected_errors


def test_push_rejects_only_the_documents_over_the_limit(owner):
    ops = [build_upsert("documents", build_document()) for _ in range(22)]

    rejections = owner.push_ops(*ops)

    assert [rejection["id"] for rejection in rejections] == [op["row_id"] for op in ops[20:]]


def test_edit_is_accepted_at_the_limit(owner):
    rows = create_appointments(owner, 20)

    assert owner.push_ops(build_edit("appointments", rows[0], note="Edited")) == []


def test_delete_frees_room(owner):
    rows = create_appointments(owner, 20)
    owner.push_ops(build_delete("appointments", rows[0]))

    assert push_appointment(owner) == []


def test_document_dated_in_a_later_month_counts_in_the_current_one(owner):
    create_appointments(owner, 20, created_at=format_time_from_now(days=40))

    assert push_appointment(owner) == ["over_limit"]


def test_month_starts_at_midnight_in_the_time_zone_of_the_profile(app):
    owner = sign_in_owner(app, "new@example.com", time_zone="Asia/Kolkata")
    create_appointments(owner, 20, created_at="2026-01-15T00:00:00.000Z")

    assert push_appointment(owner, created_at="2026-01-31T18:29:59.999Z") == ["over_limit"]
    assert push_appointment(owner, created_at="2026-01-31T18:30:00.000Z") == []


@pytest.mark.parametrize(("days_left", "expected_errors"), [(1, []), (-1, ["over_limit"])])
def test_paid_plan_lifts_the_limit_until_it_expires(owner, days_left, expected_errors):
    create_appointments(owner, 20)
    expires_at = get_current_time() + timedelta(days=days_left)
    db.session.execute(update(User).values(plan="paid", plan_expires_at=expires_at))
    db.session.commit()

    assert push_appointment(owner) == expected_errors


def test_concurrent_pushes_cannot_exceed_the_limit(owner):
    create_appointments(owner, 19)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(push_appointment, [owner] * 6))

    assert len(owner.pull_rows("appointments")) == 20
