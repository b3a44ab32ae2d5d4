"""The last part of the booking page's URL."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError

from tallyday.errors import ApiError
from tallyday.sync.writer import open_user_writer


def change_slug(user_id: UUID, slug: str) -> None:
    try:
        with open_user_writer(user_id) as writer:
            writer.user.booking_slug = slug
    except IntegrityError as error:
        raise ApiError(409, "slug_taken", "slug belongs to another account") from error
