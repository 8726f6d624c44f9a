from enum import StrEnum
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from sadyba.core.errors import InvalidFieldError
from sadyba.spreadsheets.sheet_files import MAX_ROW_COUNT, MAX_UNPACKED_BYTES
from sadyba.spreadsheets.tables import format_cell, read_table
from tests.support.workbooks import build_xls, build_xlsx


class Meaning(StrEnum):
    HOUSE = "будинок"
    GAS = "газ"
    OWNER = "власник"


ROWS = [["Будинок", "Газ", "Власник"], ["12А", "5", "Ївга Коваль"], ["14", "7", "Мар’яна"]]
TEXT = "".join(";".join(row) + "\n" for row in ROWS)


def recognize_heading(heading):
    return Meaning(heading) if heading in list(Meaning) else None


def read_content(content, sheet_name=None):
    content = content.encode() if isinstance(content, str) else content
    return read_table(content, recognize_heading, {}, sheet_name)


def list_values(table):
    columns = table.list_columns(*Meaning)
    return [[format_cell(row.cells[column.index]) for column in columns] for row in table.rows]


def get_error_code(content):
    with pytest.raises(InvalidFieldError) as error:
        read_content(content)
    return error.value.code


EQUIVALENT_FILES = {
    "UTF-8 with a byte-order mark": TEXT.encode("utf-8-sig"),
    "UTF-16": TEXT.encode("utf-16"),
    "Windows-1251": TEXT.encode("cp1251"),
    "commas": TEXT.replace(";", ","),
    "tabs": TEXT.replace(";", "\t"),
    "CRLF": TEXT.replace("\n", "\r\n"),
    "spaces around values": TEXT.replace(";", " ; "),
    "titles": "ОСББ «Бір», вул. Лісова, Київ\nГаз\n\n" + TEXT,
    "empty rows and columns": ";;\n" + TEXT.replace(";", ";;").replace("\n", "\n;;;\n"),
    "totals and signatures": TEXT + "Разом:;12\n\nГоловний бухгалтер;;______\n",
    "column numbers": TEXT.replace("\n", "\n1;2;3\n", 1),
    "repeated header": TEXT.replace("14;", "Будинок;Газ;Власник\n14;"),
    "XLSX": build_xlsx({"April": [*ROWS[:2], [14, 7, "Мар’яна"]]}),
    "XLS": build_xls({"April": [*ROWS[:2], [14, 7, "Мар’яна"]]}),
    "cover sheet": build_xlsx({"Cover": [["Звіт", "за", "квітень"]], "April": ROWS}),
}


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_equivalent_files_give_the_same_rows(content):
    assert list_values(read_content(content)) == ROWS[1:]


@pytest.mark.parametrize(
    "content", ["\n\n" + TEXT, build_xlsx({"April": [[], [], *ROWS]})], ids=["CSV", "XLSX"]
)
def test_row_numbers_count_empty_rows(content):
    assert [row.number for row in read_content(content).rows] == [4, 5]


def test_sheet_name_selects_the_sheet():
    content = build_xlsx({"March": ROWS, "April": ROWS[:2]})

    assert list_values(read_content(content, "April")) == ROWS[1:2]


REFUSED_FILES = {
    "no content": (b"", "empty_file"),
    "no header": ("12;5\n14;7", "header_missing"),
    "unclosed quote": (TEXT.replace("Ївга", '"Ївга'), "unreadable_file"),
    "truncated XLSX": (build_xlsx({"April": ROWS})[:2000], "unreadable_file"),
    "truncated XLS": (build_xls({"April": ROWS})[:1000], "unreadable_file"),
    "too many rows": ("Будинок;Газ\n" + "1;2\n" * (MAX_ROW_COUNT + 1), "table_too_large"),
    "too many columns": ("a;" * 1000 + "a", "table_too_large"),
}


@pytest.mark.parametrize(("content", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_unusable_file_is_refused(content, expected_code):
    assert get_error_code(content) == expected_code


def test_workbook_that_unpacks_past_the_limit_is_refused():
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNPACKED_BYTES + 1))

    assert get_error_code(buffer.getvalue()) == "table_too_large"
