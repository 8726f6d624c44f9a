from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.files.tasks import delete_expired_uploads
from tests.features.files.factories import upload_photo
from tests.support.client import run_concurrently
from tests.support.recorders import run_periodic_task


def attach_file(client, file_id):
    return client.post("/posts", {"title": "A", "body": "B", "fileIds": [file_id]})


def test_unknown_file_returns_422(owner):
    assert attach_file(owner, uuid4()).json["code"] == "file_unavailable"


def test_another_users_upload_returns_422(owner, resident):
    assert attach_file(owner, upload_photo(resident)).json["code"] == "file_unavailable"


def test_file_is_attached_to_one_record_only(owner):
    responses = run_concurrently([partial(attach_file, owner, upload_photo(owner))] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]


@pytest.mark.parametrize(("days", "expected_path_count"), [(29, 2), (30, 0)])
def test_unattached_file_is_deleted_after_30_days(
    owner, settings, time_machine, days, expected_path_count
):
    file_id = upload_photo(owner)
    time_machine.move_to(get_now() + timedelta(days=days))

    run_periodic_task(delete_expired_uploads)

    assert len(list(settings.upload_directory.rglob(f"{file_id}.*"))) == expected_path_count


def test_attached_file_is_kept(owner, time_machine):
    file_id = upload_photo(owner)
    attach_file(owner, file_id)
    time_machine.move_to(get_now() + timedelta(days=31))

    run_periodic_task(delete_expired_uploads)

    assert owner.get(f"/files/{file_id}").status_code == 200
