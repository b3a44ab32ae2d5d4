"""One JSON object per log line, without personal data or tokens."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime
from typing import Any

from flask import Flask, Response, g, request

from tallyday.clock import format_instant

logger = logging.getLogger(__name__)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": format_instant(datetime.fromtimestamp(record.created, UTC)),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            # Flask's and Celery's messages quote the request path and the exception's text.
            entry["message"] = type(error).__name__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(error.__traceback__)
            ]
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Libraries log URLs and task arguments below WARNING.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("tallyday").setLevel(logging.INFO)


def start_request_timer() -> None:
    g.request_start = time.perf_counter()


def log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        # The rule has placeholders where the path has tokens and link names.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request_timer)
    app.after_request(log_request)
