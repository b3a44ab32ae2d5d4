from tests.support.owner import sign_in_owner


def test_new_profile_takes_the_regional_settings_of_the_device(app):
    owner = sign_in_owner(app, "new@example.com", time_zone="Europe/Berlin", currency="EUR")

    profile = owner.pull_row("profiles", owner.id)

    assert (profile["time_zone"], profile["base_currency"]) == ("Europe/Berlin", "EUR")


def test_second_sign_in_changes_no_row(app, owner):
    cursor = owner.pull_page()["cursor"]

    sign_in_owner(app, "owner@example.com", time_zone="Asia/Tokyo")

    assert owner.pull_page(cursor)["changes"] == []
