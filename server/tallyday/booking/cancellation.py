"""Cancellation by the client, and the rules that it shares with rescheduling."""

from uuid import UUID

from tallyday.booking.business import Business, load_business
from tallyday.booking.busy_times import OPEN_STATUSES
from tallyday.clock import get_current_time
from tallyday.errors import ApiError
from tallyday.models.appointments import Appointment
from tallyday.notifications.service import notify_owner
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter


class ChangeNotAllowedError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(409, "change_not_allowed", detail)


def is_changeable(business: Business, appointment: Row) -> bool:
    deadline = appointment["start_at"] - business.notice_period
    return appointment["status"] in OPEN_STATUSES and get_current_time() <= deadline


def store_client_change(writer: UserWriter, appointment: Row, changes: Row) -> Row:
    """Also extend `previous_starts`, so that a device's offline edit cannot undo `changes`."""
    previous_starts = [*appointment["previous_starts"], appointment["start_at"]]
    values = changes | {"previous_starts": previous_starts}
    return writer.update_row(Appointment, appointment["id"], values)


def cancel_as_client(writer: UserWriter, appointment_id: UUID) -> None:
    """Cancel the appointment and notify the owner. A repeated call changes nothing."""
    appointment = writer.find_row(Appointment, appointment_id)
    if appointment is None or appointment["status"] == "cancelled":
        return
    if not is_changeable(load_business(writer.user.id), appointment):
        raise ChangeNotAllowedError("status is closed, or start_at is inside notice_period_min")
    appointment = store_client_change(writer, appointment, {"status": "cancelled"})
    notify_owner(writer, "client_cancelled", appointment)
