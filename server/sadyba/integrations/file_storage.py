"""Stores uploaded files in UPLOAD_DIRECTORY."""

import os
from pathlib import Path

from werkzeug.utils import secure_filename

from sadyba.config import get_settings


def get_file_path(file_name: str) -> Path:
    """Return the path of `file_name`, in a subdirectory named by its first two characters."""
    safe_name = secure_filename(file_name)
    return get_settings().upload_directory.resolve() / safe_name[:2] / safe_name


def write_file(path: Path, content: bytes) -> None:
    """Write `content` durably, so that a committed record never names a missing file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def write_files(contents_by_path: dict[Path, bytes]) -> None:
    """Write every file, or leave none of them, as when the disk is full."""
    try:
        for path, content in contents_by_path.items():
            write_file(path, content)
    except OSError:
        for path in contents_by_path:
            path.unlink(missing_ok=True)
        raise
