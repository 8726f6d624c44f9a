"""Base classes and field types of request and response bodies."""

from collections.abc import Callable
from datetime import UTC, date, datetime
from typing import Annotated, Any
from uuid import uuid4

from flask_babel import gettext as _
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    GetPydanticSchema,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WithJsonSchema,
    WrapValidator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError, core_schema
from werkzeug.datastructures import FileStorage

MAX_NAME_LENGTH = 200
MAX_TEXT_LENGTH = 10_000
MAX_AMOUNT_KOPECKS = 10_000_000 * 100
USER_MESSAGE_ERROR = "user_message"
# PostgreSQL cannot store U+0000 in text.
TEXT_PATTERN = r"^[^\x00]*$"
PHONE_PATTERN = r"^\+?[0-9(][0-9 ()-]{1,22}[0-9]$"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


def build_value_error(message: str) -> PydanticCustomError:
    """Build the error that a validator raises to show the localized `message` beside its field."""
    return PydanticCustomError(USER_MESSAGE_ERROR, "{message}", {"message": message})


def explain_pattern(get_message: Callable[[], str]) -> WrapValidator:
    """Report a pattern mismatch with the localized `get_message()`, not with the pattern."""

    def validate_text(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
        try:
            return validate(value)
        except ValidationError as error:
            if error.errors()[0]["type"] == "string_pattern_mismatch":
                raise build_value_error(get_message()) from None
            raise

    return WrapValidator(validate_text)


def limit_text(max_length: int, min_length: int = 1) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=TEXT_PATTERN
    )


def convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


def convert_invalid_to_none(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, limit_text(MAX_NAME_LENGTH)]
OptionalName = Annotated[Name | None, BlankAsNone]
LongText = Annotated[str, limit_text(MAX_TEXT_LENGTH)]
OptionalText = Annotated[str, limit_text(MAX_TEXT_LENGTH, min_length=0)]
SearchText = Annotated[str, limit_text(MAX_NAME_LENGTH, min_length=0)]
Phone = Annotated[str, StringConstraints(strip_whitespace=True, pattern=PHONE_PATTERN)]
OptionalPhone = Annotated[Phone | None, BlankAsNone]
Kopecks = Annotated[int, Field(gt=0, le=MAX_AMOUNT_KOPECKS)]
Day = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
TimeOfDay = Annotated[
    str,
    Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"),
    explain_pattern(lambda: _("Enter a time, such as 08:30.")),
]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
# For a message that must not be refused because of its sender's clock.
LenientInstant = Annotated[Instant | None, WrapValidator(convert_invalid_to_none)]
Upload = Annotated[
    FileStorage,
    GetPydanticSchema(lambda _type, _handler: core_schema.is_instance_schema(FileStorage)),
    WithJsonSchema({"type": "string", "format": "binary"}),
]


class CreateSchema(Schema):
    client_id: Annotated[str, limit_text(100)] = Field(
        default_factory=lambda: str(uuid4()),
        description="Generated once per form. A repeat returns the first record.",
    )


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
