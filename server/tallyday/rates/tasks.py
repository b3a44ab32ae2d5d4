from celery import shared_task

from tallyday.context import get_settings
from tallyday.rates.loading import download_rate_file, load_rates
from tallyday.rates.parsing import RateSourceError


@shared_task(autoretry_for=(RateSourceError,), retry_backoff=60, max_retries=5)
def refresh_rates() -> None:
    if source_url := get_settings().rates_source_url:
        load_rates(download_rate_file(str(source_url)))
