"""Reads what calamine leaves out of XLSX, XLSB and ODS files, such as hidden rows."""

import posixpath
import re
from collections.abc import Iterator
from io import BytesIO
from xml.etree.ElementTree import Element, fromstring, iterparse
from zipfile import ZipFile

from xlsxwriter.utility import xl_cell_to_rowcol

from sadyba.spreadsheets.binary_markup import iterate_sheet_relationships, read_xlsb_sheet_markup
from sadyba.spreadsheets.cells import MAX_COLUMN_COUNT, MAX_SHEET_HEIGHT, Position, SheetMarkup

TRUE_VALUES = ("1", "true")
# Searching the bytes takes a fraction of the time that parsing a sheet takes.
XLSX_MARKUP_PATTERN = re.compile(rb"hidden=.[1t]|[<:]f[ >/]")
ODS_TABLE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"


def read_part(archive: ZipFile, path: str) -> bytes:
    """Return the member at `path` in any letter case, or no bytes if there is none."""
    names = (name for name in archive.namelist() if name.replace("\\", "/").lower() == path.lower())
    name = next(names, None)
    return archive.read(name) if name else b""


def iterate_elements(xml: bytes, *local_names: str) -> Iterator[tuple[str, Element]]:
    """Yield each complete element with one of `local_names`, then free its children."""
    for _event, element in iterparse(BytesIO(xml)):
        local_name = element.tag.rpartition("}")[2]
        if local_name in local_names:
            yield local_name, element
            element.clear()


def iterate_formulas(row: Element, row_index: int) -> Iterator[tuple[Position, str | None]]:
    """Yield the position of each formula in `row` with its saved result, or None."""
    column_index = -1
    for cell in row.iterfind("{*}c"):
        address = cell.get("r")
        column_index = xl_cell_to_rowcol(address)[1] if address else column_index + 1
        if cell.find("{*}f") is not None:
            is_text = cell.get("t") in ("str", "inlineStr")
            yield (row_index, column_index), cell.findtext("{*}v") or ("" if is_text else None)


def read_xlsx_sheet_markup(xml: bytes, is_recalculated_on_load: bool) -> SheetMarkup:
    markup = SheetMarkup()
    if not XLSX_MARKUP_PATTERN.search(xml):
        return markup
    results: dict[Position, str | None] = {}
    row_index = -1
    for local_name, element in iterate_elements(xml, "col", "row"):
        is_hidden = element.get("hidden") in TRUE_VALUES
        if local_name == "row":
            row_index = int(element.get("r", row_index + 2)) - 1
            results.update(iterate_formulas(element, row_index))
            if is_hidden:
                markup.hidden_row_indexes.add(row_index)
        elif is_hidden:
            end_index = min(int(element.attrib["max"]), MAX_COLUMN_COUNT)
            markup.hidden_column_indexes.update(range(int(element.attrib["min"]) - 1, end_index))
    # A program that cannot calculate saves 0 for every formula and asks Excel to recalculate.
    has_placeholders = is_recalculated_on_load and set(results.values()) == {"0"}
    markup.uncalculated_positions = [
        position for position, result in results.items() if result is None or has_placeholders
    ]
    return markup


def read_part_paths(archive: ZipFile, workbook_name: str) -> dict[str | None, str]:
    """Return the path of each part of the workbook by its relationship id."""
    relationships = fromstring(read_part(archive, f"xl/_rels/{workbook_name}.rels"))
    return {
        item.get("Id"): posixpath.join("xl", item.attrib["Target"]).lstrip("/")
        for item in relationships
    }


def read_xlsb_markup(archive: ZipFile) -> dict[str, SheetMarkup]:
    paths = read_part_paths(archive, "workbook.bin")
    sheets = iterate_sheet_relationships(read_part(archive, "xl/workbook.bin"))
    return {
        name: read_xlsb_sheet_markup(read_part(archive, paths[relationship_id]))
        for name, relationship_id in sheets
    }


def read_xlsx_markup(archive: ZipFile) -> dict[str, SheetMarkup]:
    workbook = fromstring(read_part(archive, "xl/workbook.xml"))
    paths = read_part_paths(archive, "workbook.xml")
    is_recalculated_on_load = any(
        item.get("fullCalcOnLoad") in TRUE_VALUES for item in workbook.iterfind("{*}calcPr")
    )
    markups = {}
    for sheet in workbook.iterfind("{*}sheets/{*}sheet"):
        sheet_id = next((value for key, value in sheet.items() if key.endswith("}id")), None)
        xml = read_part(archive, paths[sheet_id])
        markups[sheet.attrib["name"]] = read_xlsx_sheet_markup(xml, is_recalculated_on_load)
    return markups


def get_ods_count(element: Element, attribute: str) -> int:
    return int(element.get(ODS_TABLE + attribute, 1))


def list_ods_merged_ranges(row: Element, row_index: int) -> list[tuple[Position, Position]]:
    ranges = []
    column_index = 0
    for cell in row:
        if (height := get_ods_count(cell, "number-rows-spanned")) > 1:
            ranges.append(((row_index, column_index), (row_index + height - 1, column_index)))
        column_index += get_ods_count(cell, "number-columns-repeated")
    return ranges


def read_ods_markup(archive: ZipFile) -> dict[str, SheetMarkup]:
    markups = {}
    markup, row_index, column_index = SheetMarkup(), 0, 0
    xml = read_part(archive, "content.xml")
    for local_name, element in iterate_elements(xml, "table", "table-column", "table-row"):
        is_hidden = element.get(ODS_TABLE + "visibility", "visible") != "visible"
        if local_name == "table":
            markups[element.get(ODS_TABLE + "name", "")] = markup
            markup, row_index, column_index = SheetMarkup(), 0, 0
        elif local_name == "table-column":
            end_index = column_index + get_ods_count(element, "number-columns-repeated")
            if is_hidden:
                indexes = range(column_index, min(end_index, MAX_COLUMN_COUNT))
                markup.hidden_column_indexes.update(indexes)
            column_index = end_index
        else:
            end_index = row_index + get_ods_count(element, "number-rows-repeated")
            if is_hidden:
                markup.hidden_row_indexes.update(range(row_index, min(end_index, MAX_SHEET_HEIGHT)))
            markup.merged_ranges += list_ods_merged_ranges(element, row_index)
            row_index = end_index
    return markups


def is_ods(archive: ZipFile) -> bool:
    return "content.xml" in archive.namelist()


def read_archive_markup(archive: ZipFile) -> dict[str, SheetMarkup]:
    """Return the markup of each sheet by its name."""
    if read_part(archive, "xl/workbook.xml"):
        return read_xlsx_markup(archive)
    if read_part(archive, "xl/workbook.bin"):
        return read_xlsb_markup(archive)
    return read_ods_markup(archive) if is_ods(archive) else {}
