"""Which optional integrations this server has settings for."""

from pydantic import BaseModel

from tallyday.context import get_gateways, get_settings


class Integrations(BaseModel):
    app_store: bool
    google: bool
    play_store: bool
    sms: bool
    sms_daily_limit: int
    telegram: bool


def get_integrations() -> Integrations:
    settings = get_settings()
    return Integrations(
        app_store="app_store" in get_gateways().stores,
        google=get_gateways().google_oauth is not None,
        play_store="play_store" in get_gateways().stores,
        sms=settings.has_sms,
        sms_daily_limit=settings.sms_daily_limit,
        telegram=settings.has_telegram,
    )
