"""The business's logo. Only pixels are stored: the upload itself is never served."""

from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageOps
from sqlalchemy import delete
from werkzeug.datastructures import FileStorage

from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.booking import BookingSettings, BusinessLogo
from tallyday.sync.writer import open_user_writer

MAX_UPLOAD_BYTES = 2 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
STORED_SIZE = (256, 256)
UPLOAD_FORMATS = ["JPEG", "PNG", "WEBP"]


def encode_logo(upload: FileStorage) -> bytes:
    """Return `upload` as a WebP image within STORED_SIZE, without metadata."""
    content = upload.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(413, "request_too_large", f"file exceeds {MAX_UPLOAD_BYTES} bytes")
    try:
        with Image.open(BytesIO(content), formats=UPLOAD_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ApiError(422, "invalid_image", f"file exceeds {MAX_PIXEL_COUNT} pixels")
            logo = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ApiError(422, "invalid_image", "file is not a readable JPEG, PNG or WebP") from error
    logo.thumbnail(STORED_SIZE)
    output = BytesIO()
    logo.save(output, "WEBP", quality=90)
    return output.getvalue()


def replace_logo(user_id: UUID, upload: FileStorage | None) -> None:
    """Store `upload` under a new id, so its URL can be cached forever. None removes the logo."""
    logo = None
    if upload is not None:
        logo = BusinessLogo(id=uuid4(), user_id=user_id, content=encode_logo(upload))
    with open_user_writer(user_id) as writer:
        db.session.execute(delete(BusinessLogo).filter_by(user_id=user_id))
        if logo is not None:
            db.session.add(logo)
        writer.update_row(BookingSettings, user_id, {"logo_id": logo.id if logo else None})


def load_logo(logo_id: UUID) -> bytes:
    logo = db.session.get(BusinessLogo, logo_id)
    if logo is None:
        raise ApiError(404, "not_found", "logo_id matches no logo")
    return logo.content
