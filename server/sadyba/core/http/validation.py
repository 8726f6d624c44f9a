"""Describes pydantic's validation errors in the user's language."""

from flask_babel import gettext as _
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from sadyba.core.errors import InvalidInputError
from sadyba.core.schemas import PHONE_PATTERN, TEXT_PATTERN, USER_MESSAGE_ERROR


def describe_pattern(pattern: str) -> str:
    if pattern == PHONE_PATTERN:
        return _("Enter a phone number, such as +380 67 123 4567.")
    if pattern == TEXT_PATTERN:
        return _("Remove the hidden characters, or type it again.")
    return _("Use the format %(pattern)s.", pattern=pattern)


def describe_expected_type(problem: ErrorDetails) -> str:
    """Describe an error such as `int_parsing` or `uuid_type` by the type that starts its name."""
    match problem["type"].partition("_")[0]:
        case "int":
            return _("Enter a whole number.")
        case "float" | "decimal" | "finite":
            return _("Enter a number.")
        case "bool":
            return _("Use true or false.")
        case "string":
            return _("Enter text.")
        case "uuid":
            return _("Use the id of a record, which is a UUID.")
        case "date":
            return _("Enter a date, such as 2027-05-20.")
        case "datetime" | "timezone":
            return _("Enter a date and time with a UTC offset, such as 2027-05-20T18:00:00Z.")
        case "list" | "set" | "tuple":
            return _("Send a list.")
        case "model" | "dict" | "json":
            return _("Send a JSON object.")
        case "is":
            return _("Choose a file.")
        case _:
            return problem["msg"]


def describe_problem(problem: ErrorDetails) -> str:
    context = problem.get("ctx", {})
    if problem["type"] == USER_MESSAGE_ERROR:
        return problem["msg"]
    if problem["input"] is None:
        return _("Fill in this field.")
    match problem["type"]:
        case "missing" | "string_too_short":
            return _("Fill in this field.")
        case "string_too_long":
            return _("The limit is %(limit)s characters.", limit=context["max_length"])
        case "string_pattern_mismatch":
            return describe_pattern(context["pattern"])
        case "too_long":
            return _("Add no more than %(limit)s.", limit=context["max_length"])
        case "too_short":
            return _("Add at least %(limit)s.", limit=context["min_length"])
        case "less_than_equal":
            return _("The maximum is %(limit)s.", limit=context["le"])
        case "less_than":
            return _("Must be less than %(limit)s.", limit=context["lt"])
        case "greater_than_equal":
            return _("The minimum is %(limit)s.", limit=context["ge"])
        case "greater_than":
            return _("Must be more than %(limit)s.", limit=context["gt"])
        case "multiple_of":
            return _("Must be a multiple of %(step)s.", step=context["multiple_of"])
        case "enum" | "literal_error":
            options = context["expected"].replace(" or ", ", ")
            return _("Choose one of: %(options)s.", options=options)
        case _:
            return describe_expected_type(problem)


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    fields = {
        ".".join(map(str, problem["loc"])) or "body": describe_problem(problem)
        for problem in error.errors()
    }
    return InvalidInputError("invalid_input", next(iter(fields.values())), fields)
