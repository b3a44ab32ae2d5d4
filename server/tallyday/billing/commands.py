"""The `flask plans` commands."""

from datetime import datetime

import click
from apiflask import APIBlueprint
from sqlalchemy import select

from tallyday.billing.plans import grant_plan
from tallyday.extensions import db
from tallyday.models.users import User

blueprint = APIBlueprint("plans", __name__, cli_group="plans", enable_openapi=False)
blueprint.cli.help = "Manage plans without a store purchase."


@blueprint.cli.command("grant")
@click.argument("email")
@click.option(
    "--until",
    type=click.DateTime(["%Y-%m-%d"]),
    required=True,
    help="The last paid day, in the owner's time zone. A past date ends an earlier grant.",
)
def run_grant_command(email: str, until: datetime) -> None:
    """Give the account of EMAIL the paid plan."""
    user = db.session.scalar(select(User).filter_by(email=email.strip().lower()))
    if user is None:
        raise click.ClickException(f"No account has the email {email}")
    try:
        grant_plan(user, until.date())
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="--until") from error
    click.echo(f"{user.email}: granted until {until.date()}; the plan is now {user.plan}")
