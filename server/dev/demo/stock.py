"""The demo business's retail products, sales and purchases."""

from collections import Counter, defaultdict
from datetime import date, timedelta
from typing import NamedTuple

from dev.demo.business import DemoBusiness
from dev.demo.documents import build_document, build_line, list_past_visits
from dev.demo.materials import create_materials
from tallyday.models.clients import Client
from tallyday.models.stock import Document, Product
from tallyday.sync.synced_table import Row


class RetailProduct(NamedTuple):
    unit: str
    icon: str
    sale_price_minor: int
    cost_minor: int
    closing_qty: int


RETAIL_PRODUCTS = {
    "Argan oil, 50 ml": RetailProduct("bottle", "drop", 2400, 1150, 8),
    "Beard balm": RetailProduct("tin", "leaf", 1600, 700, 2),
    "Daily shampoo": RetailProduct("bottle", "bottle", 1800, 820, 15),
    "Repair mask": RetailProduct("jar", "flower", 2800, 1400, -1),
    "Sea salt spray": RetailProduct("bottle", "spray", 1900, 850, 11),
    "Silk conditioner": RetailProduct("bottle", "bottle", 2000, 940, 1),
}

# One a day, from yesterday backward. No purchase has replaced these products yet.
RECENT_SALES = [
    ("Farah Nasser", ["Argan oil, 50 ml"]),
    (None, ["Beard balm"]),
    ("Mia Rossi", ["Daily shampoo", "Silk conditioner"]),
    ("Priya Raman", ["Repair mask"]),
]
SALE_PROBABILITY = 0.15
HISTORY_DAY_COUNT = 370


def build_sale(business: DemoBusiness, day: date, products: list[Row]) -> Row:
    lines = [build_line(row, 1, row["sale_price_minor"], is_incoming=False) for row in products]
    return build_document(business, "sale", day, lines)


def build_restock_line(product: Row, qty: int) -> Row:
    total_minor = qty * RETAIL_PRODUCTS[product["name"]].cost_minor
    return build_line(product, qty, total_minor, is_incoming=True)


def build_restocked_sales(business: DemoBusiness, products: dict[str, Row]) -> list[Row]:
    """Return sales at past visits, and for each month a purchase of what it sold."""
    documents = []
    sold_by_month: dict[date, Counter[str]] = defaultdict(Counter)
    for day, visit in list_past_visits(business):
        if business.random.random() < SALE_PROBABILITY:
            names = business.random.sample(list(RETAIL_PRODUCTS), business.random.randint(1, 2))
            sale = build_sale(business, day, [products[name] for name in names])
            documents.append(
                sale | {"client_id": visit["client_id"], "appointment_id": visit["id"]}
            )
            sold_by_month[day.replace(day=1)].update(names)
    for month_start, sold in sold_by_month.items():
        lines = [build_restock_line(products[name], qty) for name, qty in sorted(sold.items())]
        documents.append(build_document(business, "purchase", month_start, lines))
    return documents


def build_recent_sales(business: DemoBusiness, products: dict[str, Row]) -> list[Row]:
    clients = business.index_rows_by_name(Client)
    sales = []
    for days_ago, (client_name, names) in enumerate(RECENT_SALES, start=1):
        day = business.now.date() - timedelta(days=days_ago)
        sale = build_sale(business, day, [products[name] for name in names])
        sales.append(sale | {"client_id": clients[client_name]["id"] if client_name else None})
    return sales


def build_opening_stock(business: DemoBusiness, products: dict[str, Row]) -> list[Row]:
    day = business.now.date() - timedelta(days=HISTORY_DAY_COUNT)
    quantities = Counter({name: row.closing_qty for name, row in RETAIL_PRODUCTS.items()})
    quantities += Counter(name for _, names in RECENT_SALES for name in names)
    return [
        build_document(business, "adjustment", day, [build_restock_line(products[name], qty)])
        for name, qty in quantities.items()
    ]


def create_stock(business: DemoBusiness) -> None:
    business.writer.insert_rows(
        Product,
        [
            {"name": name, "currency": "USD", "low_stock_qty": "3", **product._asdict()}
            for name, product in RETAIL_PRODUCTS.items()
        ],
    )
    products = business.index_rows_by_name(Product)
    for build_documents in (build_opening_stock, build_restocked_sales, build_recent_sales):
        business.writer.insert_rows(Document, build_documents(business, products))
    create_materials(business)
