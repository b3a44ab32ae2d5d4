import json
from datetime import datetime
from pathlib import Path

import pytest

from tallyday.messaging.formatting import format_date, format_time, resolve_locale
from tallyday.messaging.templates import find_unknown_placeholders, render_template
from tallyday.models.users import Profile

CASES = json.loads((Path(__file__).parents[3] / "cases" / "templates.json").read_bytes())


@pytest.mark.parametrize("case", CASES["rendering"])
def test_template_is_rendered(case):
    assert render_template(case["template"], case["values"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["unknown_placeholders"])
def test_unknown_placeholders_are_found(case):
    assert find_unknown_placeholders(case["template"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["starts"])
def test_start_is_formatted(case):
    start_at = datetime.fromisoformat(case["start_at"])
    profile = Profile(time_zone=case["time_zone"], locale=case["locale"])

    values = {"date": format_date(start_at, profile), "time": format_time(start_at, profile)}

    assert values == case["expected"]


@pytest.mark.parametrize(
    ("tag", "expected"), [("de-DE-u-ca-gregory", "de"), ("fr-UA", "fr"), ("zzz", "en")]
)
def test_unusual_locale_falls_back_to_its_language(tag, expected):
    assert resolve_locale(tag).language == expected
