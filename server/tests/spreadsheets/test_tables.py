from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from sadyba.core.errors import InvalidFieldError
from sadyba.spreadsheets.cells import MAX_ROW_COUNT
from sadyba.spreadsheets.sheet_files import MAX_UNPACKED_BYTES
from tests.spreadsheets.formats import ColumnType, list_values, read_content
from tests.support.workbooks import build_excel95, build_ods, build_xls, build_xlsx

ROWS = [["Будинок", "Газ", "Власник"], ["12А", "5", "Ївга Коваль"], ["14", "7", "Мар’яна"]]
TEXT = "".join(";".join(row) + "\n" for row in ROWS)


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
    "ODS": build_ods({"April": ROWS}),
    "Excel 95 without a code page": build_excel95(ROWS),
    "direction marks": TEXT.replace("12А", "\u200e12А").replace("Газ", "\u202dГаз\u202c"),
    "a note beside one row": TEXT.replace("Мар’яна", "Мар’яна;продається"),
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


def test_first_record_with_an_empty_first_cell_is_not_a_subheading():
    table = read_content("Будинок;Власник\n;Ївга Коваль\n14;Мар’яна")

    assert list_values(table) == [["", "Ївга Коваль"], ["14", "Мар’яна"]]


def test_units_over_numbers_are_subheadings():
    assert [row.number for row in read_content("Будинок;Газ\n;грн\n12;\n14;7,50").rows] == [3, 4]


def test_sheet_name_selects_the_sheet():
    content = build_xlsx({"March": ROWS, "April": ROWS[:2]})

    assert list_values(read_content(content, sheet_name="April")) == ROWS[1:2]


REFUSED_FILES = {
    "no content": (b"", "empty_file"),
    "no header": ("12;5\n14;7", "header_missing"),
    "HTML": ("<html><table><tr><td>Будинок</td></tr></table></html>", "unreadable_file"),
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


def test_html_file_is_refused_with_the_cause_and_the_remedy():
    with pytest.raises(InvalidFieldError) as error:
        read_content("<!DOCTYPE html><table><tr><td>Будинок</td></tr></table>")

    assert "HTML" in error.value.message
    assert "XLSX" in error.value.message


def test_titles_are_kept():
    assert read_content("Відомість;за грудень\n" + TEXT).titles == ["Відомість за грудень"]


def test_row_with_a_note_is_not_taken_for_an_unknown_header():
    table = read_content("Адреса;Хто\nЛісова 1;Коваль\nЛісова 2;Бондар;продається\nЛісова 3;Мороз")

    assert [row.number for row in table.rows] == [2, 3, 4]


@pytest.mark.parametrize("values", [["1", "2"], ["Лісова 1", "Лісова 2"], ["7", "Гостьовий"]])
def test_list_without_a_header_keeps_its_first_row(values):
    table = read_content("\n".join(values), list_type=ColumnType.HOUSE)

    assert list_values(table) == [[value] for value in values]


@pytest.mark.parametrize("heading", ["Площа, м²", "Площа (м2)"])
def test_heading_with_a_unit_is_not_the_first_row_of_a_list(heading):
    table = read_content(f"{heading}\n120\n95", list_type=ColumnType.HOUSE)

    assert table.find_column(ColumnType.HOUSE) is None
