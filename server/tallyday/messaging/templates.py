"""Message templates. cases/templates.json holds the cases shared with the app."""

import re
from collections.abc import Mapping

PLACEHOLDER_NAMES = {"client", "date", "time", "service", "link"}
PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")


def find_unknown_placeholders(template: str) -> list[str]:
    matches = PLACEHOLDER_PATTERN.finditer(template)
    return [match[0] for match in matches if match[1] not in PLACEHOLDER_NAMES]


def validate_template(template: str) -> str:
    if find_unknown_placeholders(template):
        raise ValueError(f"placeholders must be among {sorted(PLACEHOLDER_NAMES)}")
    return template


def render_template(template: str, values: Mapping[str, str]) -> str:
    """Substitute in one pass, so braces inside `values` stay text."""
    return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template)
