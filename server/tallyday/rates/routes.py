from apiflask import APIBlueprint

from tallyday.auth.tokens import require_access_token
from tallyday.rates.schemas import RatesQuery, RatesResponse
from tallyday.rates.service import list_rates

blueprint = APIBlueprint("rates", __name__)


@blueprint.get("/rates")
@require_access_token(blueprint)
@blueprint.input(RatesQuery, location="query", arg_name="query")
@blueprint.output(RatesResponse)
def get_rates(query: RatesQuery) -> RatesResponse:
    return RatesResponse(rates=list_rates(query))
