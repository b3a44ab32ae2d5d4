"""The services that a visitor can choose. Prices and durations come only from these rows."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select

from tallyday.booking.business import Business
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.field_types import MAX_AMOUNT_MINOR
from tallyday.models.services import Service

ACTIVE_SERVICES_STATEMENT = (
    select(Service)
    .where(Service.user_id == bindparam("user_id"), ~Service.archived)
    .order_by(func.lower(Service.name))
)


def list_offered_services(business: Business) -> list[Service]:
    services = db.session.scalars(ACTIVE_SERVICES_STATEMENT, {"user_id": business.user.id})
    offered_ids = business.settings.service_ids
    return [row for row in services if offered_ids is None or str(row.id) in offered_ids]


def select_services(business: Business, service_ids: Sequence[UUID]) -> list[Service]:
    """Return the services of `service_ids` in that order, each once."""
    services_by_id = {service.id: service for service in list_offered_services(business)}
    if not services_by_id.keys() >= set(service_ids):
        raise ApiError(422, "service_not_offered", "a service id matches no offered service")
    services = [services_by_id[service_id] for service_id in dict.fromkeys(service_ids)]
    if len({service.currency for service in services}) > 1:
        raise ApiError(422, "invalid", "the services must share one currency")
    if sum(service.price_minor for service in services) > MAX_AMOUNT_MINOR:
        raise ApiError(422, "invalid", f"the total price_minor exceeds {MAX_AMOUNT_MINOR}")
    return services
