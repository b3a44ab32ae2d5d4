from uuid import UUID

import pytest
from sqlalchemy import text

from tallyday.extensions import db
from tallyday.models.clients import Client
from tallyday.sync.writer import open_user_writer
from tests.support.factories import build_client, build_upsert

READ_ROW_COUNT = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'clients'"
)


def push_clients(owner):
    clients = [build_client() for _ in range(500)]
    owner.push_ops(*(build_upsert("clients", client) for client in clients))
    return [UUID(client["id"]) for client in clients]


@pytest.fixture
def stale_statistics(other_owner):
    push_clients(other_owner)
    db.session.execute(text("ANALYZE clients"))
    db.session.commit()


@pytest.mark.usefixtures("stale_statistics")
def test_lookup_reads_only_the_requested_rows_of_a_user_missing_from_the_statistics(owner):
    client_ids = push_clients(owner)

    with open_user_writer(UUID(owner.id)) as writer:
        initial_count = db.session.scalar(READ_ROW_COUNT)
        writer.load_rows(Client, client_ids[:50])

        assert db.session.scalar(READ_ROW_COUNT) - initial_count == 50
