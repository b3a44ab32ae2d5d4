from sqlalchemy import select

from dev.telegram_chat import post_update
from tallyday.extensions import db
from tallyday.models.telegram import HandledTelegramUpdate, TelegramInvite
from tallyday.telegram.tasks import prune_telegram_records


def test_pruning_deletes_only_expired_invites(business, advance_time):
    business.create_invite_token(business.add_client())
    advance_time(days=30)
    current_token = business.create_invite_token(business.add_client())

    prune_telegram_records()

    assert db.session.scalars(select(TelegramInvite.token)).all() == [current_token]


def test_pruning_keeps_the_updates_that_telegram_can_repeat(advance_time):
    post_update({"update_id": 1})
    advance_time(days=1)
    post_update({"update_id": 2})
    advance_time(days=1)

    prune_telegram_records()

    assert db.session.scalars(select(HandledTelegramUpdate.update_id)).all() == [2]
