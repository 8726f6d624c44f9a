from io import BytesIO

from tests.features.files.factories import PDF_CONTENT
from tests.support.access import MEMBERS_AND_GUARD, AccessCase

CASES = [
    AccessCase(
        "uploadFile",
        (*MEMBERS_AND_GUARD, "technician"),
        build_request=lambda _record: {"data": {"file": (BytesIO(PDF_CONTENT), "act.pdf")}},
    ),
]
