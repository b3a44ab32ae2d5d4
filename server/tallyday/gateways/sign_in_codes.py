"""The source of six-digit sign-in codes."""

import secrets
from typing import Protocol


class CodeGenerator(Protocol):
    def generate_code(self, email: str) -> str: ...


class RandomCodeGenerator:
    def generate_code(self, email: str) -> str:
        return f"{secrets.randbelow(1_000_000):06d}"
