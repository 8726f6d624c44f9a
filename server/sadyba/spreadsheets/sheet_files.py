"""Turns an uploaded workbook or delimited text file into sheets of numbered rows."""

import csv
import fnmatch
import re
import zlib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO, StringIO
from itertools import islice
from typing import NamedTuple
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)
from xlsxwriter.utility import xl_cell_to_rowcol

MAX_ROW_COUNT = 50_000
# Leaves room for titles, totals and an empty row after each data row.
MAX_SHEET_HEIGHT = 2 * MAX_ROW_COUNT + 100
MAX_COLUMN_COUNT = 256
MAX_CELL_COUNT = 2_500_000
MAX_UNPACKED_BYTES = 100 * 2**20
# In order of preference: UTF-8 bytes also decode as Windows-1251, but almost never the reverse.
ENCODINGS = ["utf_8", "utf_16", "cp1251"]
DELIMITERS = ";\t,"
ZIP_SIGNATURE = b"PK\x03\x04"
# A cell with a value, not only a style, from row 100,000 or column AAA onwards.
DISTANT_VALUE_PATTERN = re.compile(rb'<c r="([A-Z]{1,3}\d{6,7}|[A-Z]{3}\d{1,5})"[^<>]*><(?:v|is)>')
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"

# zipfile raises RuntimeError for an encrypted member or an unknown compression method.
ARCHIVE_ERRORS = (
    BadZipFile,
    CalamineError,
    EOFError,
    OSError,
    RuntimeError,
    ValueError,
    zlib.error,
)

# Text is trimmed, and an empty cell is "". Only workbooks have numbers and dates.
Cell = str | float | date


class Row(NamedTuple):
    # As the spreadsheet program shows it, starting at 1.
    number: int
    cells: list[Cell]


@dataclass(frozen=True)
class Sheet:
    name: str | None
    # Without empty rows.
    rows: list[Row]


class UnreadableFileError(Exception):
    pass


class SheetTooLargeError(Exception):
    pass


class UnbalancedQuoteError(Exception):
    def __init__(self, row_number: int) -> None:
        super().__init__(f"Row {row_number} has an unbalanced quotation mark")
        self.row_number = row_number


def convert_cell(value: object) -> Cell:
    if isinstance(value, str):
        return " ".join(value.replace("\x00", "").replace("\u200b", "").split())
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, int | float) and not isinstance(value, bool):
        return float(value)
    return value if isinstance(value, date) else str(value)


def check_sheet_size(height: int, width: int) -> None:
    if height > MAX_SHEET_HEIGHT or width > MAX_COLUMN_COUNT or height * width > MAX_CELL_COUNT:
        raise SheetTooLargeError(f"The sheet has height={height} and width={width}")


def build_rows(records: Iterable[Sequence[object]]) -> list[Row]:
    rows = []
    for number, values in enumerate(records, start=1):
        check_sheet_size(number, len(values))
        cells = [convert_cell(value) for value in values]
        if any(cell != "" for cell in cells):
            rows.append(Row(number, cells))
    return rows


def is_workbook(content: bytes) -> bool:
    return content.startswith((ZIP_SIGNATURE, XLS_SIGNATURE))


def check_archive_size(archive: ZipFile) -> None:
    """Refuse an XLSX file before calamine allocates each sheet's whole bounding rectangle."""
    unpacked_bytes = sum(part.file_size for part in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise SheetTooLargeError(f"The workbook unpacks to {unpacked_bytes} bytes")
    for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
        for match in DISTANT_VALUE_PATTERN.finditer(archive.read(name)):
            row_index, column_index = xl_cell_to_rowcol(match[1].decode())
            check_sheet_size(row_index + 1, column_index + 1)


def convert_worksheet(worksheet: CalamineSheet) -> Sheet:
    last_row_index, last_column_index = worksheet.end or (0, 0)
    check_sheet_size(last_row_index + 1, last_column_index + 1)
    records = worksheet.to_python(skip_empty_area=False, preserve_errors=True)
    return Sheet(worksheet.name, build_rows(records))


def read_workbook(content: bytes) -> list[Sheet]:
    """Return the visible worksheets of an XLSX or XLS file."""
    try:
        if content.startswith(ZIP_SIGNATURE):
            check_archive_size(ZipFile(BytesIO(content)))
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        return [
            convert_worksheet(workbook.get_sheet_by_name(sheet.name, load_merged_cells=False))
            for sheet in workbook.sheets_metadata
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
        ]
    except ARCHIVE_ERRORS as error:
        raise UnreadableFileError from error


def decode_text(content: bytes) -> str:
    # The default `threshold` rejects text that is mostly digits and separators.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None:
        raise UnreadableFileError
    return str(match).rstrip(f"{DELIMITERS} \r\n\x1a")


def split_first_rows(text: str, delimiter: str, row_count: int) -> list[Row]:
    """Split the start of `text` leniently, to find out whether `delimiter` is the right one."""
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        return build_rows(islice(reader, row_count))
    except csv.Error:
        return []


def split_rows(text: str, delimiter: str) -> list[Row]:
    # Without `strict`, an unclosed quotation mark would make the following rows one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    records: list[list[str]] = []
    try:
        for record in reader:
            records.append(record)
            check_sheet_size(len(records), len(record))
    except csv.Error as error:
        raise UnbalancedQuoteError(len(records) + 1) from error
    return build_rows(records)
