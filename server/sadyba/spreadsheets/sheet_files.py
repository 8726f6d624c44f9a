"""Turns an uploaded workbook or delimited text file into sheets of numbered rows."""

import csv
import fnmatch
import re
import struct
import zlib
from io import BytesIO, StringIO
from itertools import islice
from math import inf
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import xlrd
from charset_normalizer import from_bytes
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)
from werkzeug.datastructures import FileStorage
from xlrd import biffh, xldate
from xlsxwriter.utility import xl_cell_to_rowcol

from sadyba.spreadsheets.cells import (
    Row,
    Sheet,
    SheetMarkup,
    SheetTooLargeError,
    build_rows,
    check_sheet_size,
    convert_cell,
    quote_cell,
)
from sadyba.spreadsheets.markup import is_ods, read_archive_markup

MAX_UNPACKED_BYTES = 100 * 2**20
LEGACY_ENCODING = "cp1251"
# In order of preference: UTF-8 bytes also decode as Windows-1251, but almost never the reverse.
ENCODINGS = ["utf_8", "utf_16", LEGACY_ENCODING]
DELIMITERS = ";\t,"
ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# A cell with a value, not only a style, from row 100,000 or column AAA onwards.
DISTANT_VALUE_PATTERN = re.compile(rb'<c r="([A-Z]{1,3}\d{6,7}|[A-Z]{3}\d{1,5})"[^<>]*><(?:v|is)>')
# Accounting programs save HTML and XML under the extension `.xls`.
DOCUMENT_SIGNATURES = {
    "HTML": re.compile(r"\s*(<(!doctype|!--|html|head|meta|body|style|table|div)|MIME-V)", re.I),
    "XML": re.compile(r"\s*<\?xml"),
    "PDF": re.compile(r"%PDF-"),
}

# zipfile raises RuntimeError for an encrypted member or an unknown compression method.
ARCHIVE_ERRORS = (
    BadZipFile,
    CalamineError,
    EOFError,
    KeyError,
    OSError,
    ParseError,
    RuntimeError,
    ValueError,
    struct.error,
    zlib.error,
)


class UnreadableFileError(Exception):
    pass


class UnsupportedFormatError(Exception):
    def __init__(self, format_name: str) -> None:
        super().__init__(f"The file is in the format {format_name}")
        self.format_name = format_name


class UnbalancedQuoteError(Exception):
    def __init__(self, row_number: int) -> None:
        super().__init__(f"Row {row_number} has an unbalanced quotation mark")
        self.row_number = row_number


def get_file_name(upload: FileStorage) -> str:
    return quote_cell(convert_cell(upload.filename or ""))


def check_archive_size(archive: ZipFile) -> None:
    """Refuse an XLSX file before calamine allocates each sheet's whole bounding rectangle."""
    unpacked_bytes = sum(part.file_size for part in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise SheetTooLargeError(f"The workbook unpacks to {unpacked_bytes} bytes")
    for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
        for match in DISTANT_VALUE_PATTERN.finditer(archive.read(name)):
            row_index, column_index = xl_cell_to_rowcol(match[1].decode())
            check_sheet_size(row_index + 1, column_index + 1)


def convert_worksheet(worksheet: CalamineSheet, markup: SheetMarkup) -> Sheet:
    last_row_index, last_column_index = worksheet.end or (0, 0)
    check_sheet_size(last_row_index + 1, last_column_index + 1)
    records = (
        [value.value if isinstance(value, CellError) else value for value in values]
        for values in worksheet.to_python(skip_empty_area=False, preserve_errors=True)
    )
    return Sheet(worksheet.name, build_rows(records), markup)


def read_zipped_workbook(content: bytes) -> list[Sheet]:
    """Return the visible worksheets of an XLSX, XLSB or ODS file."""
    try:
        archive = ZipFile(BytesIO(content))
        check_archive_size(archive)
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        markups = read_archive_markup(archive)
        # calamine reads no merged cells from an ODS file, so its markup has them.
        is_excel = not is_ods(archive)
        sheets = []
        for sheet in workbook.sheets_metadata:
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible:
                worksheet = workbook.get_sheet_by_name(sheet.name, load_merged_cells=is_excel)
                markup = markups.get(sheet.name, SheetMarkup())
                if is_excel:
                    markup.merged_ranges = worksheet.merged_cell_ranges
                sheets.append(convert_worksheet(worksheet, markup))
        return sheets
    except ARCHIVE_ERRORS as error:
        raise UnreadableFileError from error
    except BaseException as error:
        # calamine panics on some damaged files, and PyO3's class for that cannot be imported.
        if type(error).__name__ == "PanicException":
            raise UnreadableFileError from error
        raise


def convert_xls_cell(cell: xlrd.sheet.Cell, date_mode: int) -> object:
    match cell.ctype:
        case biffh.XL_CELL_DATE:
            moment = xldate.xldate_as_datetime(cell.value, date_mode)
            return moment.time() if cell.value < 1 else moment
        case biffh.XL_CELL_ERROR:
            return biffh.error_text_from_code[cell.value]
        case biffh.XL_CELL_BOOLEAN:
            return bool(cell.value)
        case _:
            return cell.value


def convert_xls_sheet(sheet: xlrd.sheet.Sheet, date_mode: int) -> Sheet:
    records = ([convert_xls_cell(cell, date_mode) for cell in cells] for cells in sheet.get_rows())
    markup = SheetMarkup(
        hidden_row_indexes={index for index, row in sheet.rowinfo_map.items() if row.hidden},
        hidden_column_indexes={index for index, item in sheet.colinfo_map.items() if item.hidden},
        merged_ranges=[
            ((top, left), (bottom - 1, right - 1))
            for top, bottom, left, right in sheet.merged_cells
        ],
    )
    return Sheet(sheet.name, build_rows(records), markup)


def read_xls_workbook(content: bytes) -> list[Sheet]:
    """Return the visible worksheets. Unlike calamine, xlrd takes an encoding for Excel 95 files."""
    try:
        workbook = xlrd.open_workbook(
            file_contents=content,
            encoding_override=LEGACY_ENCODING,
            formatting_info=True,
            ragged_rows=True,
            logfile=StringIO(),
        )
        return [
            convert_xls_sheet(sheet, workbook.datemode)
            for sheet in workbook.sheets()
            if not sheet.visibility
        ]
    except SheetTooLargeError:
        raise
    # For a damaged file, xlrd raises anything from AssertionError to struct.error.
    except Exception as error:
        raise UnreadableFileError from error


def decode_text(content: bytes) -> str:
    # A finite `threshold` rejects valid text that is mostly digits and separators.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=inf)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None:
        raise UnreadableFileError
    return str(match).rstrip(f"{DELIMITERS} \r\n\x1a")


def check_text_format(text: str) -> None:
    for format_name, signature in DOCUMENT_SIGNATURES.items():
        if signature.match(text):
            raise UnsupportedFormatError(format_name)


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
