from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from flask_babel import gettext as _
from pydantic import AfterValidator, Field, computed_field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Instant, Name, Schema, build_value_error, limit_text
from sadyba.core.text.normalization import normalize_search_text
from sadyba.features.polls.models import PollStatus, get_quorum_count


class PollOptionCreate(Schema):
    label: Name


def check_distinct_labels(options: list[PollOptionCreate]) -> list[PollOptionCreate]:
    if len({normalize_search_text(option.label) for option in options}) < len(options):
        raise build_value_error(_("Each option must be different."))
    return options


PollQuestion = Annotated[str, limit_text(500)]
PollOptions = Annotated[
    list[PollOptionCreate],
    Field(min_length=2, max_length=50),
    AfterValidator(check_distinct_labels),
]


QuorumPercent = Annotated[int, Field(ge=1, le=100)]


class PollListQuery(PageQuery):
    status: PollStatus | None = None


class PollCreate(CreateSchema):
    question: PollQuestion
    options: PollOptions
    per_house: bool = False
    live_results: bool = False
    quorum_percent: QuorumPercent | None = None
    closes_at: Instant
    status: Literal["draft", "open"] = "draft"


class PollUpdate(Schema):
    """Once the poll is open, only `closesAt` can change."""

    question: PollQuestion | None = None
    options: PollOptions | None = None
    per_house: bool | None = None
    live_results: bool | None = None
    quorum_percent: QuorumPercent | None = None
    closes_at: Instant | None = None


class PollStatusUpdate(Schema):
    status: Literal["open", "closed"]


class VoteUpdate(Schema):
    option_id: UUID


class PollOptionResponse(Schema):
    id: UUID
    label: str
    vote_count: int | None = Field(description="Null while the results are hidden.")


class PollResponse(Schema):
    id: UUID
    question: str
    options: list[PollOptionResponse]
    per_house: bool
    live_results: bool
    quorum_percent: int | None

    closes_at: datetime
    status: PollStatus
    vote_count: int
    eligible_count: int = Field(description="The town's houses if perHouse, else its residents.")
    can_vote: bool
    has_voted: bool = Field(description="Whether the caller, or their house if perHouse, voted.")
    my_option_id: UUID | None = Field(description="Null unless the caller cast the vote.")
    created_at: datetime

    @computed_field(description="The votes needed for the result to count.")
    def quorum_count(self) -> int | None:
        return get_quorum_count(self.quorum_percent, self.eligible_count)
