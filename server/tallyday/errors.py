"""The API's one error format."""

from contextlib import suppress
from typing import Any

import redis
from apiflask import APIFlask, HTTPError
from flask import current_app
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError

from tallyday.extensions import db

ERROR_CODES_BY_STATUS = {
    400: "malformed_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "invalid",
    429: "rate_limited",
    500: "internal_error",
}

ErrorResult = tuple[dict[str, Any], int]


class ErrorResponse(BaseModel):
    error: str
    detail: str


class ApiError(Exception):
    """A refusal with a stable `code` that the app maps to the owner's words."""

    def __init__(self, status_code: int, code: str, detail: str, **extra_fields: str | int) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.body = {"error": code, "detail": detail, **extra_fields}


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid field and its cause, without echoing the submitted value."""
    return "; ".join(
        f"{'.'.join(map(str, issue['loc'])) or 'payload'}: {issue['msg']}"
        for issue in error.errors()
    )


def render_api_error(error: ApiError) -> ErrorResult:
    return error.body, error.status_code


def render_http_error(error: HTTPError) -> ErrorResult:
    field_errors = [
        f"{field}: {', '.join(messages)}"
        for messages_by_field in (error.detail or {}).values()
        for field, messages in messages_by_field.items()
    ]
    code = ERROR_CODES_BY_STATUS.get(error.status_code, "http_error")
    return {"error": code, "detail": "; ".join(field_errors) or error.message}, error.status_code


def render_database_outage(error: OperationalError) -> ErrorResult:
    current_app.logger.error("PostgreSQL is unavailable", exc_info=error)
    return {"error": "unavailable", "detail": "PostgreSQL is unavailable"}, 503


def render_redis_outage(error: redis.RedisError) -> ErrorResult:
    """A rate-limited route is refused while its counters cannot be read."""
    current_app.logger.error("Redis is unavailable", exc_info=error)
    return {"error": "unavailable", "detail": "Redis is unavailable"}, 503


def close_database_session(_error: BaseException | None) -> None:
    """Runs before Flask-SQLAlchemy's teardown, whose failed rollback would become a 500."""
    with suppress(OperationalError):
        db.session.close()


def register_error_handlers(app: APIFlask) -> None:
    app.teardown_appcontext(close_database_session)
    app.register_error_handler(OperationalError, render_database_outage)
    app.register_error_handler(redis.RedisError, render_redis_outage)
    app.register_error_handler(ApiError, render_api_error)
    app.error_processor(render_http_error)
