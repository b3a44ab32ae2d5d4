"""The demo business's expenses, other income and transfers."""

from datetime import timedelta
from typing import NamedTuple

from dev.demo.business import DemoBusiness
from tallyday.models.finance import Account, Category, Place, Project, Transaction
from tallyday.sync.synced_table import Row

HISTORY_DAY_COUNT = 365


class Posting(NamedTuple):
    amounts_by_category: dict[str, int]
    account: str = "Bank"
    place: str = ""
    project: str = ""
    scope: str = "business"
    note: str = ""


class Transfer(NamedTuple):
    account: str
    amount_minor: int
    to_account: str
    to_amount_minor: int


TEMPLATES_BY_DAY_OF_MONTH: dict[int, list[Posting | Transfer]] = {
    1: [Posting({"Rent": 36_000}, place="Alder Street", note="Studio rent")],
    6: [Posting({"Utilities": 4_800}, place="Alder Street", note="Power and water")],
    7: [Posting({"Social ads": 4_500}, place="Online", project="Weddings", note="Bridal offer")],
    9: [Posting({"Groceries": 6_500}, "Cash", "Corner Market", scope="personal")],
    10: [Posting({"Transport": 3_200}, "Cash", note="Fuel for home visits")],
    17: [Posting({"Hair dye": 7_400, "Towels": 1_800}, place="Salon Supply Co.")],
    21: [Posting({"Eating out": 4_200}, "Cash", scope="personal")],
    25: [Posting({"Taxes and fees": 28_000}, place="Online", note="Estimated tax")],
    28: [Transfer("Cash", 30_000, "Bank", 30_000)],
}

TEMPLATES_BY_DAYS_AGO: dict[int, list[Posting | Transfer]] = {
    1: [
        Transfer("Cash", 20_000, "Bank", 20_000),
        Posting({"Hair dye": 6_300, "Towels": 2_100}, place="Salon Supply Co."),
    ],
    34: [Posting({"Training": 32_000}, "Travel card", project="Color course", note="Masterclass")],
    40: [Transfer("Bank", 50_000, "Travel card", 45_200)],
    75: [Posting({"Equipment": 68_000}, place="Online", project="New chairs", note="Two chairs")],
    110: [Posting({"Other income": 25_000}, project="Weddings", note="Bridal show styling")],
    160: [Posting({"Flyers": 5_500}, project="Studio refresh")],
}


def build_transfer(transfer: Transfer, rows_by_name: dict[str, Row]) -> Row:
    return {
        "type": "transfer",
        "amount_minor": transfer.amount_minor,
        "to_account_id": rows_by_name[transfer.to_account]["id"],
        "to_amount_minor": transfer.to_amount_minor,
    }


def build_posting(posting: Posting, rows_by_name: dict[str, Row]) -> Row:
    splits = [
        {
            "category_id": rows_by_name[category]["id"],
            "project_id": rows_by_name[posting.project]["id"] if posting.project else None,
            "place_id": rows_by_name[posting.place]["id"] if posting.place else None,
            "amount_minor": amount_minor,
        }
        for category, amount_minor in posting.amounts_by_category.items()
    ]
    return {
        "type": rows_by_name[next(iter(posting.amounts_by_category))]["kind"],
        "amount_minor": sum(posting.amounts_by_category.values()),
        "splits": splits,
        "scope": posting.scope,
        "note": posting.note,
    }


def build_transaction(template: Posting | Transfer, rows_by_name: dict[str, Row]) -> Row:
    account = rows_by_name[template.account]
    if isinstance(template, Transfer):
        values = build_transfer(template, rows_by_name)
    else:
        values = build_posting(template, rows_by_name)
    return {
        **values,
        "account_id": account["id"],
        "account_amount_minor": values["amount_minor"],
        "currency": account["currency"],
    }


def create_transactions(business: DemoBusiness) -> None:
    models = (Account, Category, Project, Place)
    rows_by_name = {row["name"]: row for model in models for row in business.list_rows(model)}
    transactions: list[Row] = []
    for days_ago in range(HISTORY_DAY_COUNT):
        date = business.now.date() - timedelta(days=days_ago)
        templates = [
            *TEMPLATES_BY_DAY_OF_MONTH.get(date.day, []),
            *TEMPLATES_BY_DAYS_AGO.get(days_ago, []),
        ]
        transactions.extend(
            {**build_transaction(template, rows_by_name), "date": date} for template in templates
        )
    business.writer.insert_rows(Transaction, transactions)
