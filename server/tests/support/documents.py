"""Reads what a PDF shows."""

from io import BytesIO

from pypdf import PdfReader


def list_page_texts(response):
    """Return the text of each page, with single spaces between its words."""
    assert response.mimetype == "application/pdf", response.json
    pages = PdfReader(BytesIO(response.data)).pages
    return [" ".join(page.extract_text().split()) for page in pages]
