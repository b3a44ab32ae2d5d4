import pytest

from tests.support.billing import get_account, get_plan, submit_play_purchase
from tests.support.owner import sign_in_owner


def run_grant_command(app, email, until):
    return app.test_cli_runner().invoke(args=["plans", "grant", email, "--until", until])


def test_grant_lasts_through_the_date_in_the_time_zone_of_the_owner(app):
    owner = sign_in_owner(app, "new@example.com", time_zone="Asia/Kolkata")

    run_grant_command(app, "New@Example.com", "2999-03-31")

    account = get_account(owner)
    assert (account["plan"], account["plan_expires_at"]) == ("paid", "2999-03-31T18:29:59.999Z")


def test_past_date_ends_a_grant(app, owner):
    run_grant_command(app, "owner@example.com", "2999-03-31")
    assert get_plan(owner) == "paid"

    run_grant_command(app, "owner@example.com", "2020-01-01")

    assert get_plan(owner) == "free"


def test_expired_purchase_does_not_end_a_grant(app, owner, play_store):
    run_grant_command(app, "owner@example.com", "2999-03-31")
    play_store.set_purchase(owner.id, "EXPIRED", days_left=-1)

    submit_play_purchase(owner)

    assert get_plan(owner) == "paid"


@pytest.mark.parametrize(
    ("email", "until", "expected_message"),
    [
        ("nobody@example.com", "2999-03-31", "No account has the email nobody@example.com"),
        ("owner@example.com", "31.03.2999", "does not match the format"),
        ("owner@example.com", "9999-12-31", "year must be from 1900 to 2999"),
    ],
)
def test_bad_argument_is_explained(app, owner, email, until, expected_message):
    result = run_grant_command(app, email, until)

    assert result.exit_code != 0
    assert expected_message in result.output
