from datetime import datetime
from enum import StrEnum
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, case, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, Record, TownRecord
from sadyba.core.time.clock import get_now


class PollStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"


class Poll(TownRecord):
    __tablename__ = "polls"
    __table_args__ = (
        Index(None, "town_id", "closes_at", "id"),
        Index(
            "ix_polls_drafts",
            "town_id",
            "closes_at",
            "id",
            postgresql_where=text("opened_at IS NULL"),
        ),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
        Index(
            "ix_polls_unannounced",
            "closes_at",
            postgresql_where=text("opened_at IS NOT NULL AND result_announced_at IS NULL"),
        ),
    )

    question: Mapped[str]
    per_house: Mapped[bool]
    live_results: Mapped[bool]
    # The share of eligible voters who must vote for the result to count.
    quorum_percent: Mapped[int | None]
    opened_at: Mapped[datetime | None]
    closes_at: Mapped[datetime]
    remind_at: Mapped[datetime | None]
    result_announced_at: Mapped[datetime | None]
    # This counter and PollOption.vote_count change only under the poll's row lock.
    vote_count: Mapped[int] = mapped_column(default=0)
    # Recorded on closing, so that later members and houses do not change the turnout.
    final_eligible_count: Mapped[int | None]

    @hybrid_property
    def status(self) -> PollStatus:
        if self.opened_at is None:
            return PollStatus.DRAFT
        return PollStatus.OPEN if self.closes_at > get_now() else PollStatus.CLOSED

    @status.inplace.expression
    @classmethod
    def select_status(cls) -> ColumnElement[PollStatus]:
        return case(
            (cls.opened_at.is_(None), PollStatus.DRAFT.value),
            (cls.closes_at > get_now(), PollStatus.OPEN.value),
            else_=PollStatus.CLOSED.value,
        )


class PollOption(Record):
    __tablename__ = "poll_options"
    __table_args__ = (Index(None, "poll_id", "position"),)

    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"))
    position: Mapped[int]
    label: Mapped[str]
    vote_count: Mapped[int] = mapped_column(default=0)


class Vote(Base):
    __tablename__ = "votes"

    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id"), primary_key=True)
    # The house's id in a per-house poll, otherwise the account's.
    voter_key: Mapped[UUID] = mapped_column(primary_key=True)
    # Who cast the vote. Only this user is shown `option_id`.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    option_id: Mapped[UUID] = mapped_column(ForeignKey("poll_options.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


def get_quorum_count(quorum_percent: int | None, eligible_count: int) -> int | None:
    return None if quorum_percent is None else ceil(eligible_count * quorum_percent / 100)
