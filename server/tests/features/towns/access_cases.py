from tests.support.access import EVERYONE, AccessCase

CASES = [
    AccessCase("getTown", EVERYONE, lambda community: community.town),
    AccessCase("updateTown", ("manager",), build_request=lambda _record: {"json": {"name": "Бір"}}),
]
