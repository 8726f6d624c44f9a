"""Reads an uploaded file within the size limit."""

from werkzeug.datastructures import FileStorage

from sadyba.core.http.error_handlers import build_size_error
from sadyba.core.http.router import MAX_UPLOAD_BYTES


def read_upload(upload: FileStorage) -> bytes:
    content: bytes = upload.stream.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise build_size_error(MAX_UPLOAD_BYTES)
    return content
