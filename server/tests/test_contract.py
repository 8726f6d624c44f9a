"""Sends valid and invalid generated requests: no answer may be a 5xx or differ from its schema."""

from contextvars import Context

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.routes import CASES, OPENAPI_FILE, build_path_parameters, create_record

EXAMPLE_COUNT = 8
ROLE_MEMBERS = ("guard", "resident", "owner", "manager")
SCHEMA = schemathesis.openapi.from_path(OPENAPI_FILE)


@pytest.mark.parametrize("access_case", CASES, ids=lambda case: case.operation_id)
def test_generated_requests_get_conforming_answers(access_case, app, community):
    operation = SCHEMA.find_operation_by_id(access_case.operation_id)
    path_parameters = build_path_parameters(access_case, create_record(access_case, community))
    requests = strategies.one_of(
        operation.as_strategy(mode, path_parameters=path_parameters) for mode in GenerationMode
    )

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=requests)
    def check_answers(case):
        for name in ROLE_MEMBERS:
            headers = {"Authorization": f"Bearer {getattr(community, name).token}"}
            response = Context().run(case.call, app=app, headers=headers)
            case.validate_response(
                response, checks=[not_a_server_error, response_schema_conformance]
            )

    check_answers()
