"""Reports and blocks. A report is created and resolved under the row lock of its post."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.realtime import get_role_room, publish_event
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.moderation.models import Report, ReportStatus
from sadyba.features.moderation.queries import build_report_scope
from sadyba.features.moderation.schemas import ReportCreate
from sadyba.features.notifications.audiences import match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import (
    NotificationContent,
    delete_notifications,
    notify_users,
)
from sadyba.features.posts.models import AuthorBlock, Comment
from sadyba.features.posts.operations import (
    load_comment,
    load_post,
    run_on_removal,
    set_comment_hidden,
    update_post,
)
from sadyba.features.posts.schemas import PostUpdate

REPORTS_PATH = "/reports"


def load_report(actor: Actor, report_id: UUID) -> Report:
    return load_record(Report, Report.id == report_id, build_report_scope(actor))


def match_open_reports(post_id: UUID, comment_id: UUID | None) -> ColumnElement[bool]:
    return and_(
        Report.post_id == post_id,
        Report.comment_id.is_not_distinct_from(comment_id),
        Report.status == ReportStatus.OPEN,
    )


def publish_report_change(report: Report) -> None:
    room = get_role_room(report.town_id, Role.MANAGER)
    publish_event("report:changed", [room], reportId=report.id)


def notify_managers(report: Report) -> None:
    content = NotificationContent(
        NotificationCategory.NEWS,
        REPORTS_PATH,
        lambda: _("A comment was reported") if report.comment_id else _("A post was reported"),
        lambda: _("Hide it or dismiss the report."),
        report.comment_id or report.post_id,
    )
    author = db.session.get_one(User, report.author_id)
    audience = match_roles(MANAGERS) & User.account_id.is_distinct_from(author.account_id)
    notify_users(report.town_id, audience, content)


def create_report(actor: Actor, fields: ReportCreate) -> UUID:
    """Update the actor's open report of the same content instead of adding a second."""
    claim = claim_record_id(Report, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    post = load_post(actor, fields.post_id, lock=True)
    content = load_comment(actor, post.id, fields.comment_id) if fields.comment_id else post
    if content.author_id == actor.id:
        raise ConflictError("own_content", _("You can't report what you wrote yourself."))
    text = content.text if isinstance(content, Comment) else content.body
    open_reports = db.session.scalars(
        select(Report).where(match_open_reports(post.id, fields.comment_id))
    ).all()
    for open_report in open_reports:
        is_same_version = (open_report.post_title, open_report.text) == (post.title, text)
        if open_report.reporter_id == actor.id and is_same_version:
            open_report.reason = fields.reason
            open_report.details = fields.details or open_report.details
            publish_report_change(open_report)
            return open_report.id

    report = Report(
        id=claim.record_id,
        town_id=actor.town_id,
        post_id=post.id,
        comment_id=fields.comment_id,
        reporter_id=actor.id,
        author_id=content.author_id,
        post_title=post.title,
        text=text,
        reason=fields.reason,
        details=fields.details,
    )
    db.session.add(report)
    publish_report_change(report)
    if not open_reports:
        notify_managers(report)
    return report.id


def resolve_reports(post_id: UUID, comment_id: UUID | None, status: ReportStatus) -> None:
    statement = (
        update(Report)
        .where(match_open_reports(post_id, comment_id))
        .values(status=status, resolved_at=get_now())
        .returning(Report)
    )
    for report in db.session.scalars(statement).all():
        publish_report_change(report)
    delete_notifications(REPORTS_PATH, comment_id or post_id)


@run_on_removal
def resolve_removed_content_reports(
    post_id: UUID, comment_id: UUID | None, is_deleted: bool
) -> None:
    """A deleted post takes its comments along. A hidden one can return, so their reports stay."""
    comment_ids = {comment_id}
    if is_deleted and comment_id is None:
        is_open = and_(Report.post_id == post_id, Report.status == ReportStatus.OPEN)
        comment_ids.update(db.session.scalars(select(Report.comment_id).where(is_open)))
    for reported_id in comment_ids:
        resolve_reports(post_id, reported_id, ReportStatus.HIDDEN)


def update_report_status(actor: Actor, report_id: UUID, status: ReportStatus) -> None:
    """Apply the decision to every open report of the same post or comment."""
    load_post(actor, load_report(actor, report_id).post_id, lock=True)
    # Loaded again because another manager may have resolved it while this one awaited the lock.
    report = load_report(actor, report_id)
    if report.status is status:
        return
    if report.status is not ReportStatus.OPEN:
        raise ConflictError("report_resolved", _("This report has already been handled."))
    if status is ReportStatus.DISMISSED:
        resolve_reports(report.post_id, report.comment_id, status)
    elif report.comment_id:
        set_comment_hidden(actor, report.post_id, report.comment_id, is_hidden=True)
    else:
        update_post(actor, report.post_id, PostUpdate(hidden=True))


def load_author(actor: Actor, author_id: UUID) -> User:
    return load_record(User, User.id == author_id, User.town_id == actor.town_id)


def block_author(actor: Actor, author_id: UUID) -> None:
    author = load_author(actor, author_id)
    if author.id == actor.id or author.role not in HOUSEHOLD:
        raise ConflictError("author_not_blockable", _("You can only block other residents."))
    statement = insert(AuthorBlock).values(user_id=actor.id, author_id=author.id)
    db.session.execute(statement.on_conflict_do_nothing())


def unblock_author(actor: Actor, author_id: UUID) -> None:
    author = load_author(actor, author_id)
    db.session.execute(
        delete(AuthorBlock).where(
            AuthorBlock.user_id == actor.id, AuthorBlock.author_id == author.id
        )
    )


def erase_member_reports(user_id: UUID) -> None:
    """Erase the user's free text. Their open reports stay in the queue."""
    db.session.execute(update(Report).where(Report.reporter_id == user_id).values(details=""))
