import pytest

from tallyday.rates.loading import load_rates
from tests.support.rates import build_json_rates, fetch_rates


@pytest.fixture(autouse=True)
def stored_rates(isolate_test):
    load_rates(
        build_json_rates(
            ("2027-01-07", "EUR", 0.95),
            ("2027-01-08", "EUR", 0.9),
            ("2027-01-11", "EUR", 0.8),
            ("2027-01-12", "EUR", 0.85),
            ("2027-01-08", "JPY", 150),
        )
    )


def test_date_returns_the_latest_rate_of_each_currency(owner):
    assert fetch_rates(owner, date="2027-01-11") == [
        ("2027-01-11", "EUR", "0.8"),
        ("2027-01-08", "JPY", "150"),
    ]


def test_date_before_the_history_returns_no_rates(owner):
    assert fetch_rates(owner, date="2027-01-06") == []


def test_range_starts_with_the_latest_earlier_rate(owner):
    rates = fetch_rates(owner, date="2027-01-10", end_date="2027-01-11", currency="EUR")
    assert rates == [("2027-01-08", "EUR", "0.9"), ("2027-01-11", "EUR", "0.8")]


def test_range_may_start_before_the_history(owner):
    rates = fetch_rates(owner, date="2020-01-01", end_date="2027-01-31", currency="JPY")
    assert rates == [("2027-01-08", "JPY", "150")]


@pytest.mark.parametrize(
    ("query", "expected_detail"),
    [
        ("", "date"),
        ("date=2027-02-30", "date"),
        ("date=2027-01-08&currency=euro", "currency"),
        ("date=2027-01-08&end_date=2027-01-09", "end_date requires currency"),
        ("date=2027-01-08&end_date=2027-01-07&currency=EUR", "must not be before date"),
    ],
)
def test_invalid_query_is_refused_with_its_cause(owner, query, expected_detail):
    response = owner.http_client.get(f"/rates?{query}")
    assert response.status_code == 422
    assert expected_detail in response.json["detail"]


def test_rates_require_an_access_token(http_client):
    assert http_client.get("/rates?date=2027-01-08").status_code == 401
