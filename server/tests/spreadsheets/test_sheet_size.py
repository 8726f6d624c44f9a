from io import BytesIO
from unittest.mock import Mock

import pytest
from xlsxwriter import Workbook

from sadyba.spreadsheets import sheet_files
from sadyba.spreadsheets.cells import SheetTooLargeError
from sadyba.spreadsheets.sheet_files import read_zipped_workbook


def build_workbook(address, value):
    buffer = BytesIO()
    with Workbook(buffer) as workbook:
        worksheet = workbook.add_worksheet()
        worksheet.write("A1", "House")
        worksheet.write(address, value, workbook.add_format({"bold": True}))
    return buffer.getvalue()


@pytest.mark.parametrize("address", ["CA1048576", "XFD1048576", "XFD5000"])
def test_distant_value_is_refused_before_the_sheet_is_allocated(address, monkeypatch):
    monkeypatch.setattr(sheet_files, "CalamineWorkbook", Mock())

    with pytest.raises(SheetTooLargeError):
        read_zipped_workbook(build_workbook(address, "note"))

    assert not sheet_files.CalamineWorkbook.from_filelike.called


def test_distant_style_without_a_value_is_ignored():
    [sheet] = read_zipped_workbook(build_workbook("XFD1048576", None))

    assert [row.cells for row in sheet.rows] == [["House"]]
