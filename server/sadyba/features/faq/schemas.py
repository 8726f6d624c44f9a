from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.ordering import OrderedIds
from sadyba.core.schemas import BlankAsNone, CreateSchema, LongText, Schema, limit_text

QuestionText = Annotated[str, limit_text(300)]


class FaqQuestion(Schema):
    uk: Annotated[QuestionText | None, BlankAsNone] = None
    en: Annotated[QuestionText | None, BlankAsNone] = None


class FaqAnswer(Schema):
    uk: Annotated[LongText | None, BlankAsNone] = None
    en: Annotated[LongText | None, BlankAsNone] = None


class FaqItemUpdate(Schema):
    """Each language has both a question and an answer, or neither. At least one has both."""

    question: FaqQuestion
    answer: FaqAnswer


class FaqItemCreate(CreateSchema, FaqItemUpdate):
    pass


class FaqItemChanges(Schema):
    """An omitted language keeps its text, and a null or blank one loses it."""

    question: FaqQuestion = Field(default_factory=FaqQuestion)
    answer: FaqAnswer = Field(default_factory=FaqAnswer)


class FaqOrderUpdate(Schema):
    ids: OrderedIds


class FaqTranslations(Schema):
    uk: str | None = None
    en: str | None = None


class FaqItemResponse(Schema):
    id: UUID
    question: FaqTranslations
    answer: FaqTranslations
    order: int
