"""The routes of the OpenAPI file, and the access cases of every feature."""

import json
import re
from importlib import import_module
from pathlib import Path

TEST_DIRECTORY = Path(__file__).parents[1]
OPENAPI_FILE = TEST_DIRECTORY.parent / "openapi.json"
ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, path_item in json.loads(OPENAPI_FILE.read_bytes())["paths"].items()
    for method, operation in path_item.items()
}
CASES = [
    case
    for path in sorted(TEST_DIRECTORY.glob("features/*/access_cases.py"))
    for case in import_module(f"tests.features.{path.parent.name}.access_cases").CASES
]


def create_record(case, community):
    return case.create_record(community) if case.create_record else None


def build_path_parameters(case, record):
    if case.build_path:
        return case.build_path(record)
    _method, path = ROUTES[case.operation_id]
    return {name: str(record.id) for name in re.findall(r"{(\w+)}", path)}
