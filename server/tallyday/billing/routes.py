from apiflask import APIBlueprint

from tallyday.auth.tokens import get_current_user, require_access_token
from tallyday.billing.purchases import verify_purchase
from tallyday.billing.schemas import PurchaseRequest
from tallyday.extensions import limiter

blueprint = APIBlueprint("billing", __name__, url_prefix="/billing")


@blueprint.post("/purchases")
@require_access_token(blueprint)
@limiter.limit("20 per minute", key_func=lambda: str(get_current_user().id))
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def submit_purchase(body: PurchaseRequest) -> str:
    verify_purchase(get_current_user().id, body.store, body.purchase_id)
    return ""
