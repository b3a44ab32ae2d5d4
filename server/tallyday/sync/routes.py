from apiflask import APIBlueprint
from flask import Response

from tallyday.auth.tokens import get_current_user, require_access_token
from tallyday.sync.epoch import check_epoch
from tallyday.sync.pull import render_pull_page
from tallyday.sync.push import push_ops
from tallyday.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")


@blueprint.post("/push")
@require_access_token(blueprint)
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
def push_changes(body: PushRequest) -> PushResponse:
    user = get_current_user()
    check_epoch(user, body.epoch)
    return push_ops(user.id, body.ops)


@blueprint.get("/pull")
@require_access_token(blueprint)
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
def pull_changes(query: PullQuery) -> Response:
    user = get_current_user()
    check_epoch(user, query.epoch)
    return Response(render_pull_page(user, query.since), mimetype="application/json")
