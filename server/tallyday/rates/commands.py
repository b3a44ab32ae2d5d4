from typing import BinaryIO

import click
from flask.cli import with_appcontext

from tallyday.context import get_settings
from tallyday.rates.loading import download_rate_file, load_rates
from tallyday.rates.parsing import RateSourceError


@click.command("load")
@click.argument("file", type=click.File("rb"), required=False)
@with_appcontext
def run_load_command(file: BinaryIO | None) -> None:
    """Load exchange rates from FILE, or else from RATES_SOURCE_URL."""
    source_url = get_settings().rates_source_url
    if not file and not source_url:
        raise click.UsageError("Pass FILE or set RATES_SOURCE_URL.")
    try:
        rate_count = load_rates(file.read() if file else download_rate_file(str(source_url)))
    except RateSourceError as error:
        raise click.ClickException(f"{error}. The stored rates are unchanged.") from error
    click.echo(f"Loaded {rate_count} rates.")
