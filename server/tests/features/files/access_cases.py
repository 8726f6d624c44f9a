from io import BytesIO

from tests.features.files.factories import PDF_CONTENT
from tests.support.access import MEMBERS, AccessCase

CASES = [
    AccessCase(
        "uploadFile",
        MEMBERS,
        build_request=lambda _record: {"data": {"file": (BytesIO(PDF_CONTENT), "act.pdf")}},
    ),
]
