from sqlalchemy import CTE, func, literal, select

from tallyday.extensions import db
from tallyday.models.rates import ExchangeRate
from tallyday.rates.schemas import RateEntry, RatesQuery


def select_stored_currencies() -> CTE:
    """Step from one currency to the next in the index, where DISTINCT would read every row."""
    first_currency = select(func.min(ExchangeRate.currency).label("currency"))
    currencies = first_currency.cte(recursive=True)
    next_currency = first_currency.where(ExchangeRate.currency > currencies.c.currency)
    return currencies.union_all(
        select(next_currency.scalar_subquery()).where(currencies.c.currency.is_not(None))
    )


def list_rates(query: RatesQuery) -> list[RateEntry]:
    currencies = (
        select(literal(query.currency).label("currency")).cte()
        if query.currency
        else select_stored_currencies()
    )
    opening_date = (
        select(func.coalesce(func.max(ExchangeRate.date), query.date))
        .where(ExchangeRate.currency == currencies.c.currency, ExchangeRate.date <= query.date)
        .correlate(currencies)
        .scalar_subquery()
    )
    openings = (
        select(currencies.c.currency, opening_date.label("date")).cte().prefix_with("MATERIALIZED")
    )
    statement = (
        select(ExchangeRate.currency, ExchangeRate.date, ExchangeRate.per_usd)
        .join(openings, openings.c.currency == ExchangeRate.currency)
        .where(ExchangeRate.date.between(openings.c.date, query.end_date or query.date))
        .order_by(ExchangeRate.currency, ExchangeRate.date)
    )
    return [
        RateEntry(currency=currency, date=rate_date, per_usd=f"{per_usd.normalize():f}")
        for currency, rate_date, per_usd in db.session.execute(statement)
    ]
