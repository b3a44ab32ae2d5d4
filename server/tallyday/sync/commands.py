import click
from apiflask import APIBlueprint
from sqlalchemy import update

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.messaging.restore_hold import hold_pending_deliveries
from tallyday.models.users import User
from tallyday.sync.epoch import REVISION_GAP

blueprint = APIBlueprint("sync_commands", __name__, cli_group="sync", enable_openapi=False)


@blueprint.cli.command("advance-revisions")
def advance_revisions() -> None:
    """Run after restoring a backup, so that devices push back what it lacks."""
    now = get_current_time()
    db.session.execute(update(User).values(revision=User.revision + REVISION_GAP, restored_at=now))
    hold_pending_deliveries(now)
    db.session.commit()
    click.echo("Marked every account as restored. Devices push their rows at their next sync.")
