from uuid import UUID

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import handle_job
from sadyba.features.posts.announcements import notify_residents
from sadyba.features.posts.models import Post
from sadyba.features.posts.operations import ANNOUNCE_POST_JOB


@handle_job(ANNOUNCE_POST_JOB)
def announce_post(post_id: str) -> None:
    """Notify the residents. The row lock makes a concurrent hiding or deletion wait."""
    post = db.session.get(Post, UUID(post_id), with_for_update={"read": True})
    if post and not post.hidden:
        notify_residents(post)
