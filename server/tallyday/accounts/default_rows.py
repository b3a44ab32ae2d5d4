"""A new user's rows. The server creates them, so two devices never duplicate them."""

from tallyday.accounts.schemas import RegionalSettings
from tallyday.accounts.time_zones import resolve_time_zone
from tallyday.models.booking import BookingSettings
from tallyday.models.finance import Account, Category
from tallyday.models.messaging import ReminderSettings
from tallyday.models.schedules import WorkSchedule
from tallyday.models.users import Profile
from tallyday.sync.writer import UserWriter

DEFAULT_SCHEDULE = {
    "name": "Main",
    "weekly_hours": [{"weekday": day, "start": "09:00", "end": "18:00"} for day in range(1, 6)],
    "slot_step_min": 15,
}

STARTER_CATEGORIES = [
    {"name": "Services", "kind": "income", "default_for": "services"},
    {"name": "Product sales", "kind": "income", "default_for": "product_sales"},
    {"name": "Tips", "kind": "income", "default_for": "tips"},
    {"name": "Other income", "kind": "income"},
    {"name": "Goods and materials", "kind": "expense", "default_for": "purchases"},
    {"name": "Rent", "kind": "expense"},
    {"name": "Equipment", "kind": "expense"},
    {"name": "Marketing", "kind": "expense"},
    {"name": "Transport", "kind": "expense"},
    {"name": "Taxes and fees", "kind": "expense"},
    {"name": "Other expenses", "kind": "expense"},
]


def create_default_rows(writer: UserWriter, regional_settings: RegionalSettings) -> None:
    currency = regional_settings.currency or "USD"
    profile = {
        "id": writer.user.id,
        "time_zone": resolve_time_zone(regional_settings),
        "region": regional_settings.region or "US",
        "locale": regional_settings.locale or "en-US",
        "base_currency": currency,
    }
    writer.insert_row(Profile, profile)
    writer.insert_row(ReminderSettings, {"id": writer.user.id})
    schedule = writer.insert_row(WorkSchedule, DEFAULT_SCHEDULE)
    writer.insert_row(BookingSettings, {"id": writer.user.id, "schedule_id": schedule["id"]})
    writer.insert_row(Account, {"name": "Cash", "currency": currency})
    writer.insert_rows(
        Category,
        [{**category, "sort_order": index} for index, category in enumerate(STARTER_CATEGORIES)],
    )
