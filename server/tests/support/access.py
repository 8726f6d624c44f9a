"""The row type of the access table. Each feature lists its rows in `access_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass

HOUSE_12 = ("owner", "resident")
RESIDENTS = (*HOUSE_12, "neighbour")
MEMBERS = (*RESIDENTS, "manager")
MEMBERS_AND_GUARD = (*MEMBERS, "guard")
OFFICE_STAFF = ("manager", "accountant")
EVERYONE = (*MEMBERS_AND_GUARD, "accountant", "technician")


@dataclass(frozen=True)
class AccessCase:
    operation_id: str
    # The Community members who may call the route, or who see the record in its response.
    allowed: tuple[str, ...]
    # Takes the Community and returns the record that the call names or lists.
    create_record: Callable | None = None
    # Takes the record and returns the path parameters. By default each is the record's id.
    build_path: Callable | None = None
    # Takes the record and returns keyword arguments of ApiClient.send_request, such as `json`.
    build_request: Callable | None = None
    # True if the body or query names the record, so outsiders are refused rather than shown none.
    is_record_in_request: bool = False
