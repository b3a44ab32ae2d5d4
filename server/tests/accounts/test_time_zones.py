import pytest

from tests.support.owner import sign_in_owner


def get_new_profile_zone(app, **device_settings):
    owner = sign_in_owner(app, "new@example.com", **device_settings)
    return owner.pull_row("profiles", owner.id)["time_zone"]


@pytest.mark.parametrize("name", ["Asia/Calcutta", "Europe/Kiev", "US/Eastern", "GMT"])
def test_legacy_alias_is_kept(app, name):
    assert get_new_profile_zone(app, time_zone=name) == name


def test_offset_name_becomes_a_zone_of_the_region(app):
    name = get_new_profile_zone(app, time_zone="GMT+03:00", utc_offset_min=180, region="KE")

    assert name == "Africa/Nairobi"


def test_offset_that_the_region_lacks_becomes_a_fixed_offset_zone(app):
    name = get_new_profile_zone(app, time_zone="GMT+0300", utc_offset_min=180, region="US")

    assert name == "Etc/GMT-3"


def test_fractional_offset_becomes_a_zone_of_any_region(app):
    assert get_new_profile_zone(app, time_zone="GMT+04:30", utc_offset_min=270) == "Asia/Kabul"


def test_offset_that_no_zone_has_becomes_utc(app):
    assert get_new_profile_zone(app, time_zone="GMT+00:07", utc_offset_min=7) == "UTC"
