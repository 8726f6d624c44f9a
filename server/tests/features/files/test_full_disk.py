import errno
import os

import pytest

from tests.features.files.factories import encode_image


@pytest.fixture(params=[0, 1], ids=["photo", "thumbnail"])
def full_disk(request, settings, tmp_path, monkeypatch):
    """Make the write of the photo, or of its thumbnail, fail as on a full disk."""
    settings.upload_directory = tmp_path
    outcomes = iter([*[None] * request.param, OSError(errno.ENOSPC, "No space left on device")])

    def sync_file(_descriptor):
        if error := next(outcomes):
            raise error

    monkeypatch.setattr(os, "fsync", sync_file)


def test_upload_to_a_full_disk_names_the_cause(full_disk, owner):
    response = owner.upload_file(encode_image(), "photo.jpg")

    assert (response.status_code, response.json["code"]) == (507, "storage_full")


def test_upload_to_a_full_disk_leaves_no_file(full_disk, owner, tmp_path):
    owner.upload_file(encode_image(), "photo.jpg")

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []
