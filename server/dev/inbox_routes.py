"""The development inbox, as a page and as JSON for tests."""

from typing import Any

from apiflask import APIBlueprint
from flask import render_template, request

from dev.inbox import list_messages

blueprint = APIBlueprint("dev_inbox", __name__, template_folder="templates", enable_openapi=False)


@blueprint.get("/dev/inbox")
def show_inbox() -> str:
    return render_template("inbox.html", messages=list_messages())


@blueprint.get("/dev/inbox/messages")
def get_messages() -> list[dict[str, Any]]:
    return list_messages(request.args.get("recipient"))
