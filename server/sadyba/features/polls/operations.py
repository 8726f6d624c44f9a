from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, select, update

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.polls.announcements import (
    notify_earlier_closing,
    notify_opening,
    notify_result,
    publish_poll_change,
)
from sadyba.features.polls.models import Poll, PollOption, PollStatus, Vote
from sadyba.features.polls.queries import (
    build_poll_scope,
    list_options,
    select_eligible_count,
)
from sadyba.features.polls.schemas import PollCreate, PollOptionCreate, PollUpdate

REMINDER_LEAD_TIME = timedelta(hours=24)
FROZEN_COLUMNS = {"question", "per_house", "live_results"}


class PollClosedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("poll_closed", _("This poll has closed."))


class PollNotOpenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("poll_not_open", _("This poll hasn't opened yet."))


def load_poll(actor: Actor, poll_id: UUID, *, lock: bool = False) -> Poll:
    return load_record(Poll, Poll.id == poll_id, build_poll_scope(actor), lock=lock)


def check_closing_time(closes_at: datetime) -> None:
    if closes_at <= get_now():
        raise InvalidFieldError("closesAt", _("The poll must close in the future."))


def schedule_reminder(poll: Poll) -> None:
    remind_at = poll.closes_at - REMINDER_LEAD_TIME
    poll.remind_at = remind_at if remind_at > get_now() else None


def replace_options(poll: Poll, options: list[PollOptionCreate]) -> None:
    db.session.execute(delete(PollOption).where(PollOption.poll_id == poll.id))
    db.session.add_all(
        PollOption(poll_id=poll.id, position=position, label=option.label)
        for position, option in enumerate(options)
    )


def open_draft(poll: Poll) -> None:
    poll.opened_at = get_now()
    schedule_reminder(poll)
    notify_opening(poll)


def create_poll(actor: Actor, fields: PollCreate) -> UUID:
    claim = claim_record_id(Poll, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    check_closing_time(fields.closes_at)
    poll = Poll(
        id=claim.record_id,
        town_id=actor.town_id,
        question=fields.question,
        per_house=fields.per_house,
        live_results=fields.live_results,
        quorum_percent=fields.quorum_percent,
        closes_at=fields.closes_at,
    )
    db.session.add(poll)
    replace_options(poll, fields.options)
    if fields.status == "open":
        open_draft(poll)
    publish_poll_change(poll)
    return poll.id


def has_frozen_change(poll: Poll, changes: PollUpdate) -> bool:
    values = changes.model_dump(include=FROZEN_COLUMNS, exclude_none=True, by_alias=False)
    if "quorum_percent" in changes.model_fields_set:
        values["quorum_percent"] = changes.quorum_percent
    if any(value != getattr(poll, name) for name, value in values.items()):
        return True
    labels = [option.label for option in list_options(poll.id)]
    return changes.options is not None and labels != [option.label for option in changes.options]


def update_poll(actor: Actor, poll_id: UUID, changes: PollUpdate) -> None:
    poll = load_poll(actor, poll_id, lock=True)
    status = poll.status
    if status is PollStatus.CLOSED:
        raise PollClosedError
    if status is PollStatus.OPEN and has_frozen_change(poll, changes):
        raise ConflictError(
            "poll_frozen", _("Once a poll is open, only its closing time can change.")
        )
    previous_closing_time = poll.closes_at
    is_rescheduled = changes.closes_at not in (None, poll.closes_at)
    apply_changes(poll, changes, exclude={"options"})
    if is_rescheduled:
        check_closing_time(poll.closes_at)
    if status is PollStatus.OPEN and is_rescheduled:
        schedule_reminder(poll)
        if poll.closes_at < previous_closing_time:
            notify_earlier_closing(poll, actor.timezone)
    if status is PollStatus.DRAFT and changes.options:
        replace_options(poll, changes.options)
    publish_poll_change(poll)


def delete_poll(actor: Actor, poll_id: UUID) -> None:
    poll = load_poll(actor, poll_id, lock=True)
    if poll.status is not PollStatus.DRAFT:
        raise ConflictError("poll_not_draft", _("Only a draft poll can be deleted."))
    db.session.delete(poll)
    publish_poll_change(poll)


def open_poll(actor: Actor, poll_id: UUID) -> None:
    poll = load_poll(actor, poll_id, lock=True)
    status = poll.status
    if status is PollStatus.CLOSED:
        raise PollClosedError
    if status is PollStatus.DRAFT:
        check_closing_time(poll.closes_at)
        open_draft(poll)
        publish_poll_change(poll)


def close_poll(actor: Actor, poll_id: UUID) -> None:
    poll = load_poll(actor, poll_id, lock=True)
    status = poll.status
    if status is PollStatus.DRAFT:
        raise PollNotOpenError
    if status is PollStatus.OPEN:
        poll.closes_at = get_now()
        record_result(poll)


def record_result(poll: Poll) -> None:
    """Freeze the turnout of the closed and locked `poll`, and announce its result."""
    statement = select(select_eligible_count(poll.town_id)).where(Poll.id == poll.id)
    eligible_count = poll.final_eligible_count = db.session.execute(statement).scalar_one()
    poll.result_announced_at = get_now()
    poll.remind_at = None
    notify_result(poll, list_options(poll.id), eligible_count)
    publish_poll_change(poll)


def adjust_vote_counts(poll: Poll, option_id: UUID, delta: int) -> None:
    poll.vote_count += delta
    db.session.execute(
        update(PollOption)
        .where(PollOption.id == option_id)
        .values(vote_count=PollOption.vote_count + delta)
    )


def cast_vote(actor: Actor, poll_id: UUID, option_id: UUID) -> None:
    poll = load_poll(actor, poll_id, lock=True)
    if poll.per_house and actor.role is not Role.OWNER:
        raise ForbiddenError("owner_only", _("Only the owner of the house can vote in this poll."))
    if poll.status is PollStatus.CLOSED:
        raise PollClosedError
    if option_id not in {option.id for option in list_options(poll.id)}:
        raise InvalidFieldError("optionId", _("Choose one of the poll's options."))

    voter_key = actor.house_id if poll.per_house else actor.account_id
    vote = db.session.get(Vote, (poll.id, voter_key))
    if vote:
        adjust_vote_counts(poll, vote.option_id, -1)
    else:
        vote = Vote(poll_id=poll.id, voter_key=voter_key)
    vote.user_id, vote.option_id = actor.id, option_id
    db.session.add(vote)
    adjust_vote_counts(poll, option_id, 1)
    publish_poll_change(poll)


def hand_over_votes(poll: Poll, user_ids: list[UUID]) -> None:
    """Move a vote of `user_ids` to the same account's membership in another house of the town."""
    successor = select(User.id).where(
        User.account_id == Vote.voter_key,
        User.town_id == poll.town_id,
        User.house_id.is_not(None),
        User.id.not_in(user_ids),
        IS_MEMBER,
    )
    db.session.execute(
        update(Vote)
        .where(Vote.poll_id == poll.id, Vote.user_id.in_(user_ids), successor.exists())
        .values(user_id=successor.limit(1).scalar_subquery())
    )


def end_member_votes(user_ids: list[UUID]) -> None:
    """Withdraw the users' votes in open per-person polls. A house's vote stands.

    A person who joins again may have a new account and would otherwise be counted twice.
    The caller has locked the users' accounts, so none of them is casting a vote.
    """
    is_members_vote = Vote.user_id.in_(user_ids)
    polls = (
        select(Poll)
        .where(
            Poll.status == PollStatus.OPEN,
            ~Poll.per_house,
            Poll.id.in_(select(Vote.poll_id).where(is_members_vote)),
        )
        .order_by(Poll.id)
        .with_for_update(key_share=True, of=Poll)
    )
    for poll in db.session.scalars(polls).all():
        hand_over_votes(poll, user_ids)
        votes = delete(Vote).where(Vote.poll_id == poll.id, is_members_vote)
        for option_id in db.session.scalars(votes.returning(Vote.option_id)).all():
            adjust_vote_counts(poll, option_id, -1)
        publish_poll_change(poll)
