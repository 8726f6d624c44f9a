from types import SimpleNamespace

from tests.features.files.factories import upload_pdf
from tests.support.access import AccessCase

CASES = [
    AccessCase(
        "downloadFile",
        ("owner",),
        lambda community: SimpleNamespace(id=upload_pdf(community.owner)),
    ),
]
