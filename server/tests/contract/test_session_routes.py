from contextvars import Context

import pytest

from tests.contract.generation import SCHEMA, check_response, run_cases
from tests.support.routes import CASES, build_path_parameters, create_record

EXAMPLE_COUNT = 8
ROLE_MEMBERS = ("guard", "resident", "owner", "manager")


@pytest.mark.parametrize("access_case", CASES, ids=lambda case: case.operation_id)
def test_generated_requests_get_conforming_responses(access_case, app, community):
    operation = SCHEMA.find_operation_by_id(access_case.operation_id)
    path_parameters = build_path_parameters(access_case, create_record(access_case, community))

    def check_each_role(case):
        for name in ROLE_MEMBERS:
            headers = {"Authorization": f"Bearer {getattr(community, name).token}"}
            check_response(case, Context().run(case.call, app=app, headers=headers))

    run_cases(operation, check_each_role, EXAMPLE_COUNT, path_parameters=path_parameters)
