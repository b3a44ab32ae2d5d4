"""Lets a test load exchange rates, as `flask rates load FILE` does."""

from apiflask import APIBlueprint
from flask import request

from tallyday.rates.loading import load_rates

blueprint = APIBlueprint("dev_rates", __name__, enable_openapi=False)


@blueprint.post("/dev/rates")
def upload_rates() -> dict[str, int]:
    return {"rate_count": load_rates(request.get_data())}
