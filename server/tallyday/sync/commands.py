import click
from apiflask import APIBlueprint
from sqlalchemy import update

from tallyday.extensions import db
from tallyday.models.users import User

# More revisions than any user allocates between a backup and its restore.
REVISION_GAP = 10**9

blueprint = APIBlueprint("sync_commands", __name__, cli_group="sync", enable_openapi=False)


@blueprint.cli.command("advance-revisions")
def advance_revisions() -> None:
    """Run after restoring a backup, so that new revisions exceed every device's cursor."""
    db.session.execute(update(User).values(revision=User.revision + REVISION_GAP))
    db.session.commit()
    click.echo(f"Advanced every user's revision by {REVISION_GAP}.")
