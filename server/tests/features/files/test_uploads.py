from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import update

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.files.models import File
from tests.features.files.factories import PDF_CONTENT, encode_image, upload_pdf

MEBIBYTE = 2**20


@pytest.mark.parametrize(
    ("image_format", "expected_mime"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/jpeg"), ("HEIF", "image/jpeg")],
)
def test_image_type_comes_from_the_content(owner, image_format, expected_mime):
    response = owner.upload_file(encode_image(image_format=image_format), "scan.pdf")

    assert response.json["mime"] == expected_mime


def test_pdf_is_stored_unchanged(owner):
    assert owner.get(f"/files/{upload_pdf(owner)}").data == PDF_CONTENT


def test_pdf_with_bytes_before_its_header_is_accepted(owner):
    assert owner.upload_file(b"\r\n" + PDF_CONTENT, "a").json["mime"] == "application/pdf"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        b"<html>A page that mentions %PDF-1.4</html>",
        encode_image(image_format="GIF"),
        encode_image((400, 300))[:700],
        encode_image(image_format="HEIF")[:-40],
    ],
    ids=["empty", "svg", "html", "gif", "truncated_jpeg", "truncated_heic"],
)
def test_unsupported_content_returns_422(owner, content):
    response = owner.upload_file(content, "photo.jpg")

    assert (response.status_code, response.json["code"]) == (422, "unsupported_file")


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Акт №5.pdf", "Акт №5.pdf"),
        ("../../Акт.pdf", "Акт.pdf"),
        ("C:\\Документи\\Акт.PDF", "Акт.pdf"),
        ("Акт.exe", "Акт.exe.pdf"),
        ("Акт\u202e.pdf", "Акт.pdf"),
        (".pdf", "file.pdf"),
    ],
)
def test_display_name(owner, name, expected_name):
    response = owner.post("/files", data={"file": (BytesIO(PDF_CONTENT), "a.pdf"), "name": name})

    assert response.json["name"] == expected_name


def test_long_filename_is_cut_to_200_characters(owner):
    assert owner.upload_file(PDF_CONTENT, "я" * 300).json["name"] == "я" * 196 + ".pdf"


@pytest.mark.parametrize(
    ("size", "expected_status"),
    [(15 * MEBIBYTE, 201), (15 * MEBIBYTE + 1, 413), (20 * MEBIBYTE, 413)],
)
def test_file_size_limit(owner, size, expected_status):
    assert owner.upload_file(PDF_CONTENT.ljust(size), "a.pdf").status_code == expected_status


def test_size_error_names_the_limit(owner):
    response = owner.upload_file(PDF_CONTENT.ljust(20 * MEBIBYTE), "a.pdf")

    assert "15 MB" in response.json["message"]


@pytest.mark.parametrize(("height", "expected_status"), [(10_000, 201), (10_001, 422)])
def test_pixel_count_limit(owner, height, expected_status):
    output = BytesIO()
    Image.new("L", (12_000, height)).save(output, "JPEG")

    assert owner.upload_file(output.getvalue(), "a.jpg").status_code == expected_status


@pytest.mark.parametrize(
    ("excess_bytes", "elapsed_hours", "expected_status"), [(0, 0, 201), (1, 23, 429), (1, 24, 201)]
)
def test_daily_quota_is_one_gibibyte(
    owner, time_machine, excess_bytes, elapsed_hours, expected_status
):
    upload_pdf(owner)
    db.session.execute(update(File).values(uploaded_size=2**30 - len(PDF_CONTENT) + excess_bytes))
    db.session.commit()

    time_machine.move_to(get_now() + timedelta(hours=elapsed_hours))

    assert owner.upload_file(PDF_CONTENT, "a.pdf").status_code == expected_status


@pytest.mark.parametrize("options", [{}, {"data": {"file": "text"}}, {"json": {"file": "text"}}])
def test_request_without_a_file_returns_422(owner, options):
    assert owner.post("/files", **options).status_code == 422


def test_retry_returns_the_first_file(owner):
    first, second = (
        owner.upload_file(PDF_CONTENT, "a.pdf", clientId="form") for _index in range(2)
    )

    assert first.json == second.json


@pytest.mark.parametrize("path", ["/files", "/bills/import", "/houses/import"])
def test_file_under_another_field_name_returns_422(manager, path):
    response = manager.post(path, data={"attachment": (BytesIO(PDF_CONTENT), "scan.pdf")})

    assert (response.status_code, "file" in response.json["fields"]) == (422, True)


@pytest.mark.parametrize(("length", "expected_status"), [(200, 201), (201, 422)])
def test_name_field_length_limit(owner, length, expected_status):
    form = {"file": (BytesIO(PDF_CONTENT), "a.pdf"), "name": "я" * length}

    assert owner.post("/files", data=form).status_code == expected_status
