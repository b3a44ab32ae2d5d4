"""The demo business's accounts, category trees, projects, places and exchange rates."""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy.dialects.postgresql import insert

from dev.demo.business import DemoBusiness
from dev.demo.transactions import HISTORY_DAY_COUNT, create_transactions
from tallyday.extensions import db
from tallyday.models.finance import Account, Category, Place, Project
from tallyday.models.rates import ExchangeRate
from tallyday.sync.writer import Model

Tree = dict[str, list[str]]

ACCOUNTS = [
    {"name": "Bank", "currency": "USD", "opening_balance_minor": 320_000},
    {"name": "Travel card", "currency": "EUR", "opening_balance_minor": 15_000},
]

EXPENSE_CATEGORIES: Tree = {
    "Studio": ["Rent", "Utilities", "Equipment"],
    "Supplies": ["Goods and materials", "Hair dye", "Towels"],
    "Marketing": ["Social ads", "Flyers"],
    "Training": [],
    "Transport": [],
    "Taxes and fees": [],
    "Personal": ["Groceries", "Eating out"],
    "Other expenses": [],
}
PROJECTS: Tree = {"Studio refresh": ["New chairs"], "Weddings": [], "Color course": []}
PLACES: Tree = {"Shops": ["Salon Supply Co.", "Corner Market"], "Alder Street": [], "Online": []}

CURRENT_RATES = {"EUR": Decimal("0.9"), "GBP": Decimal("0.78")}


def store_tree(business: DemoBusiness, model: Model, tree: Tree, **shared_values: str) -> None:
    """Store `tree`, moving the starter rows that it names instead of duplicating them."""
    writer = business.writer
    rows_by_name = business.index_rows_by_name(model)
    entries = [(root, name) for root, children in tree.items() for name in [root, *children]]
    for sort_order, (root_name, name) in enumerate(entries):
        parent_id = None if name == root_name else rows_by_name[root_name]["id"]
        values = {"name": name, "parent_id": parent_id, "sort_order": sort_order, **shared_values}
        if name in rows_by_name:
            writer.update_row(model, rows_by_name[name]["id"], values)
        else:
            rows_by_name[name] = writer.insert_row(model, values)


def create_rates(business: DemoBusiness) -> None:
    """Add invented weekly rates, keeping any that are already stored."""
    rates = [
        {
            "currency": currency,
            "date": business.now.date() - timedelta(weeks=week_count),
            "per_usd": current_rate + Decimal(week_count % 9) / 400,
        }
        for currency, current_rate in CURRENT_RATES.items()
        for week_count in range(HISTORY_DAY_COUNT // 7 + 6)
    ]
    db.session.execute(insert(ExchangeRate).values(rates).on_conflict_do_nothing())


def create_finance(business: DemoBusiness) -> None:
    business.writer.insert_rows(Account, ACCOUNTS)
    store_tree(business, Category, EXPENSE_CATEGORIES, kind="expense")
    store_tree(business, Project, PROJECTS)
    store_tree(business, Place, PLACES)
    create_rates(business)
    create_transactions(business)
