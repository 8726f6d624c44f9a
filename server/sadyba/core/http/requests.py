"""Normalizes the text of every JSON body, form and query string before it is validated."""

from typing import Any

from flask import Request
from werkzeug.datastructures import ImmutableMultiDict, MultiDict

from sadyba.core.text.normalization import normalize_input_text


def normalize_strings(value: Any) -> Any:
    if isinstance(value, str):
        return normalize_input_text(value)
    if isinstance(value, list):
        return [normalize_strings(item) for item in value]
    if isinstance(value, dict):
        return {key: normalize_strings(item) for key, item in value.items()}
    return value


class NormalizedParameters(ImmutableMultiDict[str, Any]):
    def __init__(self, mapping: Any = None) -> None:
        pairs = MultiDict(mapping).items(multi=True)
        super().__init__([(key, normalize_strings(value)) for key, value in pairs])


class NormalizedRequest(Request):
    parameter_storage_class = NormalizedParameters

    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        return normalize_strings(super().get_json(force, silent, cache))
