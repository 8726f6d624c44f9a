from datetime import timedelta
from functools import partial

from sqlalchemy import delete

from sadyba.core.clock import get_now
from sadyba.core.database import db
from sadyba.core.jobs import run_periodically
from sadyba.core.transaction import run_after_commit
from sadyba.features.files.models import File
from sadyba.integrations.file_storage import get_file_path

# Long enough for a message in a phone's offline queue to still find its uploads.
UNATTACHED_FILE_LIFETIME = timedelta(days=30)


@run_periodically(timedelta(hours=1))
def delete_unattached_files() -> None:
    statement = delete(File).where(
        File.target_id.is_(None), File.created_at < get_now() - UNATTACHED_FILE_LIFETIME
    )
    for file in db.session.scalars(statement.returning(File)):
        for file_name in (file.stored_name, file.thumbnail_name):
            run_after_commit(partial(get_file_path(file_name).unlink, missing_ok=True))
