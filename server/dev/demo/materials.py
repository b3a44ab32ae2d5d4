"""A material that the demo business's Color service uses, bought one pack at a time."""

from dev.demo.business import DemoBusiness
from dev.demo.documents import build_document, build_line, list_past_visits
from tallyday.models.appointments import Appointment
from tallyday.models.services import Service
from tallyday.models.stock import Document, Product

MATERIAL = {"name": "Tint cream", "unit": "ml", "icon": "palette", "low_stock_qty": "200"}
QTY_PER_VISIT = 60
PACK_QTY = 1000
PACK_PRICE_MINOR = 4500


def create_materials(business: DemoBusiness) -> None:
    writer = business.writer
    product = writer.insert_row(Product, {**MATERIAL, "sale_price_minor": 0, "currency": "USD"})
    service_id = business.index_rows_by_name(Service)["Color"]["id"]
    material = {"product_id": product["id"], "qty": str(QTY_PER_VISIT)}
    writer.update_row(Service, service_id, {"materials": [material]})

    visits = [
        (day, row)
        for day, row in list_past_visits(business)
        if str(service_id) in row["service_ids"]
    ]
    usage = {"materials": [{**material, "service_id": service_id}]}
    writer.store_rows(Appointment, [row | usage for _, row in visits])

    lines = [build_line(product, PACK_QTY, PACK_PRICE_MINOR, is_incoming=True)]
    restock_visits = visits[:: PACK_QTY // QTY_PER_VISIT]
    purchases = [build_document(business, "purchase", day, lines) for day, _ in restock_visits]
    writer.insert_rows(Document, purchases)
