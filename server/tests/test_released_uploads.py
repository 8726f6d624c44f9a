"""A phone signed in under database revision 0002 downloads the files that it uploaded then."""

import httpx
from flask_jwt_extended import create_access_token
from sqlalchemy import text

from tests.support.live_server import CLIENT_TIMEOUT_SECONDS, run_api
from tests.support.migrations import restore_released_database, run_migration_command

# Each session has the id of its user.
INSERT_SESSIONS = text(
    "INSERT INTO sessions (id, user_id, created_at, last_used_at)"
    " SELECT id, id, now(), now() FROM users WHERE removed_at IS NULL"
)


def write_upload(upload_directory, file):
    """Store the id of `file` as its content, in the directory layout of revision 0002."""
    path = upload_directory / str(file.id)[:2] / f"{file.id}.{file.extension}"
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(str(file.id))


def download_upload(api_url, file):
    token = create_access_token(str(file.uploader_id), expires_delta=False)
    return httpx.get(
        f"{api_url}/files/{file.id}",
        headers={"Authorization": f"Bearer {token}"},
        timeout=CLIENT_TIMEOUT_SECONDS,
    )


def test_uploads_download_after_the_upgrade(settings, tmp_path):
    settings.upload_directory = tmp_path
    with restore_released_database(settings, "0002") as engine:
        with engine.begin() as connection:
            connection.execute(INSERT_SESSIONS)
            files = connection.execute(text("SELECT id, extension, uploader_id FROM files")).all()
        for file in files:
            write_upload(tmp_path, file)

        assert run_migration_command(settings, "upgrade") == 0

        with run_api(settings) as api_url:
            contents = [download_upload(api_url, file).text for file in files]

    assert files
    assert contents == [str(file.id) for file in files]
