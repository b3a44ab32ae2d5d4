from datetime import UTC, datetime

import pytest

from tests.support.booking import BookingPage
from tests.support.owner import sign_in_owner


@pytest.fixture
def page(app, time_machine):
    """An open page in UTC, at noon on the day before DATE."""
    time_machine.move_to(datetime(2027, 1, 31, 12, tzinfo=UTC))
    return BookingPage(app, sign_in_owner(app, "owner@example.com"))
