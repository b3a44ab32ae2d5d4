"""A fictional hair studio with a year of data around a given time."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.demo.appointments import create_appointments
from dev.demo.attachments import create_attachments
from dev.demo.booking import create_booking_request
from dev.demo.business import DemoBusiness
from dev.demo.clients import create_clients
from dev.demo.finance import create_finance
from dev.demo.payments import create_payments
from dev.demo.reminders import create_reminders
from dev.demo.series import create_series
from dev.demo.stock import create_stock
from dev.demo.studio import create_studio
from tallyday.sync.writer import open_user_writer


def create_demo_business(user_id: UUID, time_zone: str, now: datetime) -> None:
    with open_user_writer(user_id) as writer:
        writer.user.plan = "paid"
        writer.user.plan_expires_at = now + timedelta(days=300)
        business = DemoBusiness(writer, now.astimezone(ZoneInfo(time_zone)), Random(1))
        create_studio(business)
        create_clients(business)
        create_attachments(business)
        create_appointments(business)
        create_booking_request(business)
        create_finance(business)
        create_stock(business)
        create_payments(business)
        create_reminders(business)
        create_series(business)
