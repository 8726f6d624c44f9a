from uuid import UUID

from sadyba.core.access import HOUSEHOLD
from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import handle_job
from sadyba.features.notifications.audiences import match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.posts.models import Post
from sadyba.features.posts.operations import ANNOUNCE_POST_JOB, get_post_path


@handle_job(ANNOUNCE_POST_JOB)
def announce_post(post_id: str) -> None:
    """Notify the residents. The row lock makes a concurrent hiding or deletion wait."""
    post = db.session.get(Post, UUID(post_id), with_for_update={"read": True})
    if post and not post.hidden:
        content = NotificationContent(
            NotificationCategory.NEWS, get_post_path(post.id), lambda: post.title, lambda: post.body
        )
        notify_users(post.town_id, match_roles(HOUSEHOLD), content)
