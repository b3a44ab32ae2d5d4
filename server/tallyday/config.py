"""Configuration of Flask and its extensions."""

from datetime import timedelta
from typing import Any

from pydantic_core import to_json

from tallyday.errors import ErrorResponse
from tallyday.settings import Settings

MAX_REQUEST_BYTES = 5 * 1024 * 1024


def build_flask_config(settings: Settings) -> dict[str, Any]:
    error_schema = ErrorResponse.model_json_schema()
    return {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.sqlalchemy_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "json_serializer": to_json,
            # Bound parameters hold client data, which must stay out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC"},
        },
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        # The session row holds the refresh token's sliding expiry.
        "JWT_REFRESH_TOKEN_EXPIRES": False,
        # Tokens travel in a header, so the CSRF claim would only add to their decoding time.
        "JWT_COOKIE_CSRF_PROTECT": False,
        "RATELIMIT_STORAGE_URI": settings.rate_limit_storage_url,
        "OPENAPI_VERSION": "3.1.0",
        "SECURITY_SCHEMES": {
            "AccessToken": {"type": "http", "scheme": "bearer"},
            "RefreshToken": {"type": "http", "scheme": "bearer"},
        },
        "AUTO_SERVERS": False,
        "HTTP_ERROR_SCHEMA": error_schema,
        "VALIDATION_ERROR_SCHEMA": error_schema,
    }
