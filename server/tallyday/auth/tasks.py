from celery import shared_task
from sqlalchemy import delete

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.users import DeviceSession, SignInCode


@shared_task
def prune_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= now))
    db.session.commit()
