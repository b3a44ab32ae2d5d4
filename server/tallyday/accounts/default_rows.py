"""A new user's rows. The server creates them, so two devices never duplicate them."""

from uuid import UUID, uuid5

from tallyday.accounts.schemas import RegionalSettings
from tallyday.accounts.time_zones import resolve_time_zone
from tallyday.models.booking import BookingSettings
from tallyday.models.finance import Account, Category
from tallyday.models.messaging import ReminderSettings
from tallyday.models.schedules import WorkSchedule
from tallyday.models.users import Profile
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import Model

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


def build_default_rows(
    user_id: UUID, regional_settings: RegionalSettings
) -> dict[Model, list[Row]]:
    """The ids derive from `user_id`, so an account that is created again repeats no row."""
    currency = regional_settings.currency or "USD"
    profile = {
        "id": user_id,
        "time_zone": resolve_time_zone(regional_settings),
        "region": regional_settings.region or "US",
        "locale": regional_settings.locale or "en-US",
        "base_currency": currency,
    }
    schedule_id = uuid5(user_id, "schedule")
    return {
        Profile: [profile],
        ReminderSettings: [{"id": user_id}],
        WorkSchedule: [{**DEFAULT_SCHEDULE, "id": schedule_id}],
        BookingSettings: [{"id": user_id, "schedule_id": schedule_id}],
        Account: [{"id": uuid5(user_id, "account"), "name": "Cash", "currency": currency}],
        Category: [
            {**category, "id": uuid5(user_id, category["name"]), "sort_order": index}
            for index, category in enumerate(STARTER_CATEGORIES)
        ],
    }
