"""Generates valid and invalid requests with Schemathesis. They are the same in every run."""

import json

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.routes import OPENAPI_FILE

BODY_EXAMPLE_COUNT = 50
SCHEMA = schemathesis.openapi.from_path(OPENAPI_FILE)


def run_cases(operation, check_case, example_count, **fixed_components):
    """Call `check_case` with each generated request. `fixed_components` are not generated."""
    cases = strategies.one_of(
        operation.as_strategy(mode, **fixed_components) for mode in GenerationMode
    )

    @settings(
        max_examples=example_count,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases)
    def run_case(case):
        check_case(case)

    run_case()


def check_response(case, response):
    """Fail if `response` is a 5xx or differs from its schema."""
    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


def split_fields(body):
    """Turn `{a: 1, b: {c: 2, d: 3}}` into `{a: 1}`, `{b: {c: 2}}` and `{b: {d: 3}}`."""
    if not isinstance(body, dict):
        return [body]
    return [{name: part} for name, value in body.items() for part in split_fields(value)]


def merge_fields(body, changes):
    if not isinstance(body, dict) or not isinstance(changes, dict):
        return changes
    return body | {name: merge_fields(body.get(name), value) for name, value in changes.items()}


def encode_body(body):
    """Schemathesis gives a body that is not JSON as bytes."""
    return body if isinstance(body, bytes) else json.dumps(body)


def send_generated_bodies(operation, send_body, build_valid_body, **fixed_components):
    """Send each generated body, then each of its fields alone within a valid body.

    A generated body names no real code or record, so on its own it ends at the first lookup.
    Returns the statuses of the responses.
    """
    statuses = set()

    def check_case(case):
        parts = split_fields(case.body) if isinstance(case.body, dict) else []
        for body in [case.body, *(merge_fields(build_valid_body(), part) for part in parts)]:
            response = send_body(encode_body(body))
            check_response(case, response)
            statuses.add(response.status_code)

    run_cases(operation, check_case, BODY_EXAMPLE_COUNT, **fixed_components)
    return statuses
