"""The payments for the demo business's completed appointments, sales and purchases."""

from dev.demo.business import DemoBusiness
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.finance import Account, Category, Transaction
from tallyday.models.stock import Document
from tallyday.sync.synced_table import Row

# A negative balance is credit. Every other client has paid in full.
BALANCES_MINOR = {"Ben Okafor": 4000, "Dana Ruiz": -2000, "Farah Nasser": 6000, "Grace Kim": 12000}
TIP_MINOR = 500
TIP_PROBABILITY = 0.08
CASH_PROBABILITY = 0.25


def plan_appointment_payments(business: DemoBusiness) -> list[tuple[str, Row]]:
    """Return category names and transaction values. The latest visits make up each balance."""
    clients = business.index_rows_by_name(Client)
    remaining_balances = {clients[name]["id"]: amount for name, amount in BALANCES_MINOR.items()}
    visits = [row for row in business.list_rows(Appointment) if row["status"] == "completed"]
    payments = []
    for visit in sorted(visits, key=lambda row: row["start_at"], reverse=True):
        balance_minor = remaining_balances.get(visit["client_id"], 0)
        unpaid_minor = min(balance_minor, visit["price_minor"])
        remaining_balances[visit["client_id"]] = balance_minor - unpaid_minor
        values = {
            "appointment_id": visit["id"],
            "client_id": visit["client_id"],
            "date": visit["end_at"].astimezone(business.now.tzinfo).date(),
            "created_at": visit["end_at"],
        }
        if paid_minor := visit["price_minor"] - unpaid_minor:
            payments.append(
                ("Services", values | {"type": "settlement", "amount_minor": paid_minor})
            )
        if unpaid_minor == 0 and business.random.random() < TIP_PROBABILITY:
            payments.append(("Tips", values | {"type": "income", "amount_minor": TIP_MINOR}))
    return payments


def plan_document_payment(document: Row) -> tuple[str, Row]:
    values = {
        "document_id": document["id"],
        "client_id": document["client_id"],
        "date": document["date"],
        "created_at": document["created_at"],
        "amount_minor": sum(line["total_minor"] for line in document["lines"]),
    }
    if document["kind"] == "purchase":
        return "Goods and materials", values | {"type": "expense"}
    return "Product sales", values | {"type": "settlement" if document["client_id"] else "income"}


def create_payments(business: DemoBusiness) -> None:
    accounts = business.index_rows_by_name(Account)
    categories = business.index_rows_by_name(Category)
    documents = [row for row in business.list_rows(Document) if row["kind"] != "adjustment"]
    payments = [*plan_appointment_payments(business), *map(plan_document_payment, documents)]
    transactions = []
    for category_name, values in payments:
        amount_minor = values["amount_minor"]
        is_cash = values["type"] != "expense" and business.random.random() < CASH_PROBABILITY
        split = {"category_id": categories[category_name]["id"], "amount_minor": amount_minor}
        transactions.append(
            {
                **values,
                "currency": "USD",
                "account_id": accounts["Cash" if is_cash else "Bank"]["id"],
                "account_amount_minor": amount_minor,
                "splits": [split],
            }
        )
    business.writer.insert_rows(Transaction, transactions)
