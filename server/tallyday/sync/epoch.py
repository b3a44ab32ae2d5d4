"""Tells a device that the server was restored from a backup since the device last synced."""

from tallyday.errors import ApiError
from tallyday.models.users import User

# More revisions than any user allocates between a backup and its restore.
REVISION_GAP = 10**9


def get_epoch(user: User) -> int:
    return round(user.restored_at.timestamp() * 1000) if user.restored_at else 0


def check_epoch(user: User, device_epoch: int | None) -> None:
    epoch = get_epoch(user)
    if device_epoch not in (None, epoch):
        detail = "epoch is outdated, because the server was restored from a backup"
        raise ApiError(409, "server_restored", detail, epoch=epoch)
