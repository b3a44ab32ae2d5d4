"""Fills the exchange_rates table from a download or a file."""

import requests
from sqlalchemy.dialects.postgresql import insert

from tallyday.extensions import db
from tallyday.models.rates import ExchangeRate
from tallyday.rates.parsing import RateSourceError, parse_rates

DOWNLOAD_TIMEOUT_SECONDS = 60


def download_rate_file(url: str) -> bytes:
    # A URL can hold an API key, so errors quote neither it nor the exception's text.
    try:
        response = requests.get(url, timeout=DOWNLOAD_TIMEOUT_SECONDS)
    except requests.RequestException as error:
        raise RateSourceError(f"download failed with {type(error).__name__}") from None
    if not response.ok:
        raise RateSourceError(f"download failed with HTTP {response.status_code}")
    return response.content


def load_rates(content: bytes) -> int:
    """Upsert all rates in `content` and return their count. Invalid content changes nothing."""
    rates = parse_rates(content)
    statement = insert(ExchangeRate)
    upsert = statement.on_conflict_do_update(
        index_elements=[ExchangeRate.currency, ExchangeRate.date],
        set_={"per_usd": statement.excluded.per_usd},
        where=ExchangeRate.per_usd != statement.excluded.per_usd,
    )
    db.session.execute(upsert, [rate._asdict() for rate in rates])
    db.session.commit()
    return len(rates)
