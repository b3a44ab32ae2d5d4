"""Absolute URLs, for links that leave the server in a message or a redirect."""

from tallyday.context import get_settings


def build_public_url(path: str) -> str:
    return f"{str(get_settings().public_base_url).rstrip('/')}{path}"
