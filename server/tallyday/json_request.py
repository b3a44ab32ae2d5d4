"""Parsing of JSON request bodies."""

from typing import Any, NoReturn

from flask import Request
from flask.json.provider import DefaultJSONProvider

from tallyday.errors import ApiError


class DepthLimitedJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("nesting is too deep") from error


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        raise ApiError(400, "malformed_request", f"request body is not valid JSON: {e}")
