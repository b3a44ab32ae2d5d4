"""Add series rules, restores and contact leases"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("appointments", sa.Column("series_frequency", sa.Text()))
    op.add_column("appointments", sa.Column("series_date", sa.Date()))
    op.add_column("users", sa.Column("restored_at", sa.DateTime(timezone=True)))
    op.add_column("users", sa.Column("contact_lease_holder", sa.Text()))
    op.add_column("users", sa.Column("contact_lease_expires_at", sa.DateTime(timezone=True)))
    op.create_table(
        "deleted_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_accounts")),
    )


def downgrade() -> None:
    op.drop_table("deleted_accounts")
    op.drop_column("users", "contact_lease_expires_at")
    op.drop_column("users", "contact_lease_holder")
    op.drop_column("users", "restored_at")
    op.drop_column("appointments", "series_date")
    op.drop_column("appointments", "series_frequency")
