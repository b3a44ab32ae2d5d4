"""Builders shared by the demo business's retail stock and materials."""

from datetime import date, datetime, time

from dev.demo.business import DemoBusiness
from tallyday.models.appointments import Appointment
from tallyday.sync.synced_table import Row


def build_line(product: Row, qty: int, total_minor: int, *, is_incoming: bool) -> Row:
    return {
        "product_id": product["id"],
        "qty": str(qty),
        "price_minor": total_minor // qty,
        "total_minor": total_minor,
        "value_minor": total_minor if is_incoming else None,
    }


def build_document(business: DemoBusiness, kind: str, day: date, lines: list[Row]) -> Row:
    creation_time = time(17) if kind == "sale" else time(8)
    return {
        "kind": kind,
        "adjustment_reason": "opening" if kind == "adjustment" else None,
        "supplier_name": "Salon Supply Co." if kind == "purchase" else "",
        "date": day,
        "currency": "USD",
        "lines": lines,
        "created_at": datetime.combine(day, creation_time, business.now.tzinfo),
    }


def list_past_visits(business: DemoBusiness) -> list[tuple[date, Row]]:
    """Return the appointments that were completed before today, with their dates, oldest first."""
    rows = sorted(business.list_rows(Appointment), key=lambda row: row["start_at"])
    visits = [(row["start_at"].astimezone(business.now.tzinfo).date(), row) for row in rows]
    today = business.now.date()
    return [(day, row) for day, row in visits if row["status"] == "completed" and day < today]
