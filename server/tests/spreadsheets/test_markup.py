from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import pytest
from xlsxwriter import Workbook

from sadyba.core.errors import InvalidFieldError
from sadyba.spreadsheets.problems import check_table
from tests.spreadsheets.formats import list_values, read_content
from tests.support.workbooks import build_ods, build_xls, build_xlsx

BUILDERS = [build_xlsx, build_xls, build_ods]
# Written by SheetJS, because no Python library writes this format. Row 3 and column B are hidden.
XLSB_PATH = Path(__file__).parent / "samples/hidden_cells.xlsb"


def list_problems(content):
    return [(problem.row, problem.code) for problem in check_table(read_content(content))]


def build_formula_workbook(saved_value, is_column_hidden=False):
    buffer = BytesIO()
    with Workbook(buffer) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write_row(0, 0, ["Будинок", "Газ"])
        sheet.write(1, 0, "12")
        sheet.write_formula(1, 1, "=5*8", value=saved_value)
        sheet.set_column(1, 1, options={"hidden": is_column_hidden})
    return buffer.getvalue()


@pytest.mark.parametrize("build_file", BUILDERS)
def test_hidden_row_is_left_out_with_a_notice(build_file):
    content = build_file({"April": [["Будинок", "Газ"], [1, 5], [2, 6], [3, 7]]}, hidden_rows=[3])

    assert list_values(read_content(content)) == [["1", "5"], ["3", "7"]]
    assert list_problems(content) == [(3, "hidden_row")]


@pytest.mark.parametrize("build_file", BUILDERS)
def test_merged_house_applies_to_each_row_and_merged_amount_to_one(build_file):
    rows = [["Будинок", "Газ", "Власник"], [1, 5, "Коваль"], [None, None, "Мороз"]]

    table = read_content(build_file({"April": rows}, merged_rows=[(2, 3, 1), (2, 3, 2)]))

    assert list_values(table) == [["1", "5", "Коваль"], ["1", "", "Мороз"]]


def test_formula_is_read_as_its_saved_value():
    content = build_formula_workbook(40)

    assert (list_values(read_content(content)), list_problems(content)) == ([["12", "40"]], [])


def test_placeholder_result_of_a_formula_is_an_error():
    assert list_problems(build_formula_workbook(0)) == [(2, "formula_without_value")]


def test_hidden_column_is_read_with_a_notice():
    assert list_problems(build_formula_workbook(40, True)) == [(1, "hidden_column")]


def test_hidden_row_of_an_xlsb_file_is_left_out():
    assert list_values(read_content(XLSB_PATH.read_bytes())) == [["1", "5"], ["3", "7"]]


def test_hidden_cells_of_an_xlsb_file_have_notices():
    assert list_problems(XLSB_PATH.read_bytes()) == [(3, "hidden_row"), (1, "hidden_column")]


def test_xlsb_file_that_makes_calamine_panic_is_unreadable():
    empty_workbook_properties = bytes([0x99, 0x01, 0x00])
    content = BytesIO()
    with ZipFile(XLSB_PATH) as source, ZipFile(content, "w") as archive:
        for name in source.namelist():
            is_workbook = name == "xl/workbook.bin"
            archive.writestr(name, empty_workbook_properties if is_workbook else source.read(name))

    with pytest.raises(InvalidFieldError) as error:
        read_content(content.getvalue())

    assert error.value.code == "unreadable_file"
