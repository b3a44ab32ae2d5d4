"""Creates a gateway for each app store that has settings."""

from tallyday.gateways.app_store import PRODUCTION_URL, SANDBOX_URL, AppStoreGateway
from tallyday.gateways.play_store import PlayStoreGateway
from tallyday.gateways.stores import StoreGateway, StoreName
from tallyday.settings import Settings


def create_app_store_gateway(settings: Settings, private_key: str) -> AppStoreGateway:
    if settings.app_store_issuer_id is None or settings.app_store_key_id is None:
        raise ValueError(
            "APP_STORE_PRIVATE_KEY_FILE requires APP_STORE_ISSUER_ID and APP_STORE_KEY_ID"
        )
    sandbox_urls = [SANDBOX_URL] if settings.app_store_accepts_sandbox else []
    return AppStoreGateway(
        bundle_id=settings.application_id,
        issuer_id=settings.app_store_issuer_id,
        key_id=settings.app_store_key_id,
        private_key=private_key,
        api_urls=[PRODUCTION_URL, *sandbox_urls],
    )


def create_store_gateways(settings: Settings) -> dict[StoreName, StoreGateway]:
    gateways: dict[StoreName, StoreGateway] = {}
    if key_file := settings.app_store_private_key_file:
        gateways["app_store"] = create_app_store_gateway(settings, key_file.read_text())
    if account_file := settings.play_store_service_account_file:
        gateways["play_store"] = PlayStoreGateway(settings.application_id, account_file)
    return gateways
