from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from sadyba.spreadsheets.workbooks import encode_workbook


def round_trip_cell(value):
    content = encode_workbook({"Sheet": [["Heading"], [value]]})
    return load_workbook(BytesIO(content)).active["A2"]


@pytest.mark.parametrize("text", ["=1+1", "007", "12/1", "https://example.com"])
def test_text_stays_text(text):
    cell = round_trip_cell(text)

    assert (cell.value, cell.data_type) == (text, "s")


@pytest.mark.parametrize(
    ("value", "expected"),
    [(0, 0), (Decimal("12.50"), 12.5), (date(2027, 1, 5), datetime.fromisoformat("2027-01-05"))],
)
def test_numbers_and_dates_keep_their_type(value, expected):
    assert round_trip_cell(value).value == expected
