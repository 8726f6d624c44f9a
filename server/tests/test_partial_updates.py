"""Edit forms send only the changed fields, so every PATCH route must keep the omitted ones."""

import pytest

from tests.support.routes import CASES, ROUTES, build_path_parameters, create_record

# Each has one field, which is required.
EXCLUDED_OPERATIONS = {"updateComment", "updateBillBatch"}
PATCH_CASES = [
    case
    for case in CASES
    if ROUTES[case.operation_id][0].upper() == "PATCH"
    and case.operation_id not in EXCLUDED_OPERATIONS
]


@pytest.mark.parametrize("case", PATCH_CASES, ids=lambda case: case.operation_id)
def test_omitted_fields_keep_their_values(case, community):
    record = create_record(case, community)
    path = ROUTES[case.operation_id][1].format(**build_path_parameters(case, record))
    client = getattr(community, case.allowed[0])
    saved_record = client.send_request("PATCH", path, **case.build_request(record)).json

    response = client.patch(path, {})

    assert (response.status_code, response.json) == (200, saved_record)
