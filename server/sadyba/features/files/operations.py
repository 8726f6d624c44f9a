import re
import unicodedata
from datetime import timedelta
from threading import BoundedSemaphore
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from sadyba.core.access import Actor
from sadyba.core.concurrency import run_in_thread
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.errors import InvalidFieldError, RateLimitError
from sadyba.core.http.connection import release_connection
from sadyba.core.http.uploads import read_upload
from sadyba.core.schemas import MAX_NAME_LENGTH
from sadyba.core.time.clock import get_now
from sadyba.features.files.content import (
    MAX_IMAGE_PIXELS,
    ProcessedContent,
    TooManyPixelsError,
    UnsupportedContentError,
    process_content,
)
from sadyba.features.files.models import File
from sadyba.features.files.schemas import FileUpload
from sadyba.integrations.file_storage import get_file_path, write_files

MAX_BYTES_PER_DAY = 2**30
# Per process. An image at the pixel limit takes about 500 MB to decode.
MAX_CONCURRENT_DECODES = 1
# Control characters, and the bidirectional overrides that can disguise an extension.
HIDDEN_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")

decode_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODES)


def build_display_name(uploaded_name: str, extension: str) -> str:
    """Keep the uploader's base name, with the `extension` of the stored content."""
    name = HIDDEN_CHARACTERS.sub("", unicodedata.normalize("NFC", uploaded_name))
    name = re.split(r"[/\\]", name)[-1].strip()
    stem = re.sub(r"\.(jpe?g|png|webp|hei[cf]|pdf)$", "", name, flags=re.IGNORECASE)
    return f"{stem[: MAX_NAME_LENGTH - len(extension) - 1] or 'file'}.{extension}"


def process_upload(content: bytes) -> ProcessedContent:
    try:
        with decode_semaphore:
            return run_in_thread(process_content, content)
    except TooManyPixelsError:
        message = _("The photo is over %(count)s megapixels.", count=MAX_IMAGE_PIXELS // 10**6)
        raise InvalidFieldError("file", message, "image_too_large") from None
    except UnsupportedContentError:
        message = _("This file is damaged or isn't a JPEG, PNG, WebP, HEIC or PDF.")
        raise InvalidFieldError("file", message, "unsupported_file") from None


def check_daily_quota(actor: Actor, upload_size: int) -> None:
    acquire_lock(f"upload_quota:{actor.id}")
    used_bytes = db.session.execute(
        select(func.coalesce(func.sum(File.uploaded_size), 0)).where(
            File.uploader_id == actor.id, File.created_at > get_now() - timedelta(days=1)
        )
    ).scalar_one()
    if used_bytes + upload_size > MAX_BYTES_PER_DAY:
        raise RateLimitError("upload_quota", _("You can upload up to 1 GB a day."))


def store_file(file: File, processed: ProcessedContent) -> None:
    """Write `processed` to storage and add `file`, described by it, to the session."""
    file.mime = processed.mime
    file.extension = processed.extension
    file.name = build_display_name(file.name, processed.extension)
    file.size = len(processed.content)
    file.width, file.height = processed.width, processed.height
    db.session.add(file)
    # A row that the database refuses then leaves nothing in storage.
    db.session.flush()
    contents_by_path = {get_file_path(file.stored_name): processed.content}
    if processed.thumbnail:
        contents_by_path[get_file_path(file.thumbnail_name)] = processed.thumbnail
    run_in_thread(write_files, contents_by_path)


def create_file(actor: Actor, upload: FileUpload) -> UUID:
    # Decoding a photo takes up to seconds, so the database connection is released first.
    with release_connection():
        content = read_upload(upload.file)
        processed = process_upload(content)

    claim = claim_record_id(File, actor, upload.client_id)
    if claim.is_retry:
        return claim.record_id
    check_daily_quota(actor, len(content))
    file = File(
        id=claim.record_id,
        town_id=actor.town_id,
        uploader_id=actor.id,
        name=upload.name or upload.file.filename or "",
        uploaded_size=len(content),
    )
    store_file(file, processed)
    return file.id
