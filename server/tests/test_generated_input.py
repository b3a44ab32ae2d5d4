from itertools import count
from uuid import UUID, uuid4

import hypothesis
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, strategies
from schemathesis import GenerationMode

from dev.demo import create_demo_business
from tallyday.clock import get_current_time
from tests.support.booking import BookingPage
from tests.support.factories import build_client, build_op, format_time_from_now
from tests.support.openapi import OPERATIONS

EXAMPLES_PER_OPERATION = 30
BOUNDARY_VALUES = [
    *[None, True, -1, 2**31, 2**63, 0.5, [], [None], {}, {"\x00": 1}],
    *["", "\x00", "\ud800", "x" * 20_000, "NaN", "1e999", "{0.__class__}"],
    *["0001-01-01", "9999-12-31", "0001-01-01T00:00:00.000+14:00", "9999-12-31T23:59:59.999Z"],
]


@pytest.fixture(scope="module")
def schema(app):
    return schemathesis.openapi.from_wsgi("/openapi.json", app)


@pytest.fixture
def page(app, owner):
    return BookingPage(app, owner)


@pytest.fixture
def path_values(page):
    """Values of path parameters that match stored rows, so a request gets past the lookup."""
    client = page.add_row("clients", build_client())
    appointment = page.add_appointment(
        client_id=client["id"],
        start_at=format_time_from_now(days=3),
        end_at=format_time_from_now(days=3, minutes=30),
    )
    return {
        "appointment_id": appointment["id"],
        "client_id": client["id"],
        "slug": page.path.removeprefix("/book/"),
        "token": page.get_link_path(appointment).removeprefix("/manage/"),
    }


@pytest.fixture
def sample_rows(owner):
    """One valid row of each table of the demo business, by table name."""
    create_demo_business(UUID(owner.id), "UTC", get_current_time())
    rows, page = {}, {"cursor": 0, "has_more": True}
    while page["has_more"]:
        page = owner.pull_page(page["cursor"])
        upserts = [change for change in page["changes"] if change["op"] == "upsert"]
        rows |= {change["table"]: change["payload"] for change in upserts}
    return rows


def generate_variants(value):
    """Yield copies of `value` with one part, at any depth, replaced by a boundary value."""
    yield from BOUNDARY_VALUES
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in generate_variants(item))
    elif isinstance(value, list) and value:
        yield from ([variant, *value[1:]] for variant in generate_variants(value[0]))


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_request_causes_no_server_error(schema, owner, path_values, method, path):
    operation = schema[path][method]
    cases = strategies.one_of(
        [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]
    )
    headers = {"Authorization": owner.http_client.environ_base["HTTP_AUTHORIZATION"]}

    @hypothesis.settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @hypothesis.given(case=cases, uses_stored_rows=strategies.booleans())
    def check_response(case, uses_stored_rows):
        if uses_stored_rows and case.path_parameters:
            case.path_parameters |= path_values
        response = case.call(session=owner.http_client, headers=headers)
        assert response.status_code < 500, (case.formatted_path, case.query, case.body)

    check_response()


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31"])
@pytest.mark.parametrize("path", ["/book/{slug}/slots", "/manage/{token}/slots"])
def test_slots_at_a_calendar_limit_cause_no_server_error(page, path_values, path, date):
    query = {"service_id": page.service["id"], "start_date": date, "end_date": date}

    assert page.visitor.get(path.format(**path_values), query_string=query).status_code < 500


@pytest.mark.parametrize("path", ["/book/{slug}/requests", "/manage/{token}/reschedule"])
def test_boundary_value_in_a_booking_causes_no_server_error(page, path_values, path):
    for body in generate_variants(page.build_submission(email="ana@example.com", note="Hi")):
        assert page.visitor.post(path.format(**path_values), json=body).status_code < 500, body


def test_boundary_value_in_a_pushed_row_causes_no_server_error(owner, sample_rows):
    """`payload` is untyped in openapi.json, so generated requests rarely reach a row schema."""
    milliseconds = count(1)

    def build_variant_op(table, row, changes):
        row_id = row["id"] if row["id"] == owner.id else str(uuid4())
        identity = {
            "id": row_id,
            "updated_at": format_time_from_now(milliseconds=next(milliseconds)),
        }
        return build_op(table, row_id, "upsert", row | identity | changes)

    failed_columns = []
    for table, row in sample_rows.items():
        for column, value in row.items():
            ops = [
                build_variant_op(table, row, {column: item}) for item in generate_variants(value)
            ]
            if owner.http_client.post("/sync/push", json={"ops": ops}).status_code >= 500:
                failed_columns.append(f"{table}.{column}")

    assert failed_columns == []
