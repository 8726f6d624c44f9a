"""Describes pydantic's validation errors in the user's language."""

from flask_babel import gettext as _
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from sadyba.core.errors import InvalidInputError
from sadyba.core.schemas import USER_MESSAGE_ERROR


def describe_problem(problem: ErrorDetails) -> str:
    context = problem.get("ctx", {})
    if problem["type"] == USER_MESSAGE_ERROR:
        return problem["msg"]
    match problem["type"]:
        case "missing" | "string_too_short":
            return _("Fill in this field.")
        case "string_too_long":
            return _("The limit is %(limit)s characters.", limit=context["max_length"])
        case "too_long":
            return _("Add no more than %(limit)s.", limit=context["max_length"])
        case "too_short":
            return _("Add at least %(limit)s.", limit=context["min_length"])
        case "less_than_equal":
            return _("The maximum is %(limit)s.", limit=context["le"])
        case "greater_than_equal":
            return _("The minimum is %(limit)s.", limit=context["ge"])
        case "greater_than":
            return _("Must be more than %(limit)s.", limit=context["gt"])
        case _:
            return _("This value isn't valid.")


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    fields = {
        ".".join(map(str, problem["loc"])) or "body": describe_problem(problem)
        for problem in error.errors()
    }
    return InvalidInputError("invalid_input", next(iter(fields.values())), fields)
