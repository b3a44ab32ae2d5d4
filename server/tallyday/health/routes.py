"""Probes for a load balancer or an orchestrator."""

from apiflask import APIBlueprint
from sqlalchemy import select

from tallyday.errors import ApiError
from tallyday.extensions import db, limiter

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
def check_health() -> str:
    """Report that the process serves requests."""
    return ""


@blueprint.get("/ready")
@blueprint.output({}, status_code=204)
def check_readiness() -> str:
    """Report that PostgreSQL and Redis answer."""
    db.session.execute(select(1))
    if not limiter.storage.check():
        raise ApiError(503, "unavailable", "Redis is unreachable")
    return ""
