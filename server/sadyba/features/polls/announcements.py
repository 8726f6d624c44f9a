"""The notifications and socket events of a poll."""

from collections.abc import Callable
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import and_, select

from sadyba.core.access import HOUSEHOLD, OWNERS, Role
from sadyba.core.messaging.realtime import get_role_room, get_town_room, publish_event
from sadyba.core.text.formatting import format_instant
from sadyba.features.accounts.models import User
from sadyba.features.notifications.audiences import Audience, match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.polls.models import Poll, PollOption, Vote, get_quorum_count
from sadyba.features.polls.results import describe_result


def publish_poll_change(poll: Poll) -> None:
    is_draft = poll.opened_at is None
    room = get_role_room(poll.town_id, Role.MANAGER) if is_draft else get_town_room(poll.town_id)
    publish_event("poll:changed", [room], pollId=poll.id)


def notify_about_poll(poll: Poll, audience: Audience, render_title: Callable[[], str]) -> None:
    content = NotificationContent(
        NotificationCategory.POLLS, f"/polls/{poll.id}", render_title, lambda: poll.question
    )
    notify_users(poll.town_id, audience, content)


def notify_opening(poll: Poll) -> None:
    notify_about_poll(poll, match_roles(HOUSEHOLD), lambda: _("New poll"))


def notify_pending_voters(poll: Poll, render_title: Callable[[], str]) -> None:
    roles, voter_key = (OWNERS, User.house_id) if poll.per_house else (HOUSEHOLD, User.account_id)
    vote = select(Vote).where(Vote.poll_id == poll.id, Vote.voter_key == voter_key)
    audience = and_(match_roles(roles), ~vote.exists())
    notify_about_poll(poll, audience, render_title)


def notify_last_day(poll: Poll) -> None:
    notify_pending_voters(poll, lambda: _("Last day to vote"))


def notify_earlier_closing(poll: Poll, timezone: ZoneInfo) -> None:
    notify_pending_voters(
        poll,
        lambda: _("Voting closes earlier: %(time)s", time=format_instant(poll.closes_at, timezone)),
    )


def notify_result(poll: Poll, options: list[PollOption], eligible_count: int) -> None:
    audience = match_roles(HOUSEHOLD | {Role.MANAGER})
    vote_counts = {option.label: option.vote_count for option in options}
    quorum_count = get_quorum_count(poll.quorum_percent, eligible_count)
    notify_about_poll(poll, audience, lambda: describe_result(vote_counts, quorum_count))
