import pytest

from tallyday.context import get_gateways
from tallyday.gateways.app_store import AppStoreGateway
from tallyday.gateways.play_store import PlayStoreGateway
from tests.support.store_servers import (
    APPLICATION_ID,
    AppStoreServer,
    PlayStoreServer,
    format_private_key,
    serve_app,
)


@pytest.fixture
def play_store(monkeypatch, tmp_path):
    """Connect the real Play gateway to a local server."""
    server = PlayStoreServer()
    service_account_file = tmp_path / "service-account.json"
    with serve_app(server.app) as base_url:
        server.write_service_account(service_account_file, base_url)
        gateway = PlayStoreGateway(APPLICATION_ID, service_account_file, base_url)
        monkeypatch.setitem(get_gateways().stores, "play_store", gateway)
        yield server


@pytest.fixture
def apple_environments():
    return ["Production"]


@pytest.fixture
def app_store(monkeypatch, apple_environments):
    """Connect the real App Store gateway to a local server."""
    server = AppStoreServer()
    with serve_app(server.app) as base_url:
        gateway = AppStoreGateway(
            bundle_id=APPLICATION_ID,
            issuer_id=server.ISSUER_ID,
            key_id=server.KEY_ID,
            private_key=format_private_key(server.developer_key),
            api_urls=[f"{base_url}/{environment}" for environment in apple_environments],
        )
        monkeypatch.setitem(get_gateways().stores, "app_store", gateway)
        yield server
