from typing import BinaryIO

import click
from apiflask import APIBlueprint

from tallyday.context import get_settings
from tallyday.rates.loading import download_rate_file, load_rates
from tallyday.rates.parsing import RateSourceError

blueprint = APIBlueprint("rate_commands", __name__, cli_group="rates", enable_openapi=False)


@blueprint.cli.command("load")
@click.argument("file", type=click.File("rb"), required=False)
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
