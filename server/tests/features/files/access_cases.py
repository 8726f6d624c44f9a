from io import BytesIO

from tests.features.files.factories import PDF_CONTENT
from tests.support.access import EVERYONE, AccessCase

CASES = [
    AccessCase(
        "uploadFile",
        EVERYONE,
        build_request=lambda _record: {"data": {"file": (BytesIO(PDF_CONTENT), "act.pdf")}},
    ),
]
