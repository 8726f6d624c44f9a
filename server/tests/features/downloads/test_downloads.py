from urllib.parse import quote

from tests.features.files.factories import PDF_CONTENT, upload_pdf


def test_download_carries_the_display_name(owner):
    response = owner.get(f"/files/{upload_pdf(owner)}")

    assert f"filename*=UTF-8''{quote('Акт №5.pdf')}" in response.headers["Content-Disposition"]


def test_download_is_not_sniffed_or_stored_by_shared_caches(owner):
    headers = owner.get(f"/files/{upload_pdf(owner)}").headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "private, no-cache"


def test_range_request_returns_part_of_the_file(owner):
    response = owner.get(f"/files/{upload_pdf(owner)}", headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.data) == (206, b"%PDF")


def test_revalidation_returns_304(owner):
    path = f"/files/{upload_pdf(owner)}"
    etag = owner.get(path).headers["ETag"]

    assert owner.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_thumbnail_of_a_pdf_is_the_pdf(owner):
    assert owner.get(f"/files/{upload_pdf(owner)}?thumbnail=true").data == PDF_CONTENT
