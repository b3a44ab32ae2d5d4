"""The operations of the committed OpenAPI file."""

import json
from pathlib import Path

SPEC = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())

OPERATIONS = [(method, path) for path, item in SPEC["paths"].items() for method in item]


def list_security_schemes(method, path):
    return [name for option in SPEC["paths"][path][method].get("security", []) for name in option]
