import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from tallyday.settings import Settings


def test_production_settings_have_no_default_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_database_url_with_postgres_scheme_uses_psycopg():
    settings = DevSettings(database_url="postgres://localhost/tallyday")

    assert settings.sqlalchemy_url.drivername == "postgresql+psycopg"
