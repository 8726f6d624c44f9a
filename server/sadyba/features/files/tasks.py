from datetime import timedelta

from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.files.attachments import delete_unattached_files
from sadyba.features.files.models import File

# Long enough for a message in a phone's offline queue to still find its uploads.
UNATTACHED_FILE_LIFETIME = timedelta(days=30)


@run_periodically(timedelta(hours=1))
def delete_expired_uploads() -> None:
    delete_unattached_files(File.created_at < get_now() - UNATTACHED_FILE_LIFETIME)
