"""Typed access to the arguments of create_app."""

from typing import cast

from flask import current_app

from tallyday.gateways import Gateways
from tallyday.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
