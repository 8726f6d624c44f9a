"""The spectree instance that validates requests and describes them in OpenAPI."""

import tomllib
from pathlib import Path
from typing import Any

from flask import Request
from pydantic import ValidationError
from spectree import SpecTree
from spectree.model_adapter.pydantic_adapter import PydanticModelAdapter

from sadyba.core.http.validation import convert_validation_error
from sadyba.core.schemas import ErrorResponse

BEARER_SCHEME = "sessionToken"
PROJECT_FILE = Path(__file__).parents[3] / "pyproject.toml"


class InputOmittingAdapter(PydanticModelAdapter):
    """spectree serializes errors before `raise_validation_error` runs; an upload is not JSON."""

    def validation_errors(self, err: ValidationError) -> Any:
        return err.errors(include_context=False, include_input=False)


def raise_validation_error(
    _request: Request, _response: object, error: Exception | None, *_arguments: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


def get_schema_name(model: type) -> str:
    """Name `Page[PostResponse]` as `PostPage`, and any other model as its class."""
    generic_name, _bracket, item_name = model.__name__.rstrip("]").partition("[")
    return item_name.removesuffix("Response") + generic_name


spec = SpecTree(
    "flask",
    title="Sadyba API",
    version=tomllib.loads(PROJECT_FILE.read_text())["project"]["version"],
    # spectree's own adapter does not satisfy the annotation of this parameter either.
    model_adapter=InputOmittingAdapter(),  # type: ignore[arg-type]
    before=raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=get_schema_name,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[{"name": BEARER_SCHEME, "data": {"type": "http", "scheme": "bearer"}}],
)


def build_openapi_document() -> dict[str, Any]:
    document: dict[str, Any] = spec.spec
    for path_item in document["paths"].values():
        for operation in path_item.values():
            responses = operation["responses"]
            responses["default"] = {**responses["422"], "description": "Any other error"}
    return document
