"""Prepares the development database: `python -m dev.prepare TIME_ZONE`."""

import click

from dev.app import create_dev_app
from dev.database import create_database_if_missing, migrate_database
from dev.logins import DEMO_ACCOUNT_EMAIL, EMPTY_ACCOUNT_EMAIL, LOGIN_CODE, create_login_accounts
from dev.settings import DevSettings
from dev.worker_process import declare_queues
from tallyday.clock import get_current_time


@click.command()
@click.argument("time_zone")
def prepare_database(time_zone: str) -> None:
    settings = DevSettings()
    create_database_if_missing(settings.database_url)
    app = create_dev_app(settings)
    migrate_database(app)
    declare_queues(app)
    with app.app_context():
        create_login_accounts(time_zone, get_current_time())
    click.echo(f"Demo business    {DEMO_ACCOUNT_EMAIL}, code {LOGIN_CODE}")
    click.echo(f"Empty account    {EMPTY_ACCOUNT_EMAIL}, code {LOGIN_CODE}")


if __name__ == "__main__":
    prepare_database()
