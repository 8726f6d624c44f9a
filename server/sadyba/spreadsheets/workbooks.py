"""Writes XLSX exports. Text stays text, whatever it looks like."""

import re
from collections.abc import Mapping, Sequence
from datetime import date, datetime, time
from decimal import Decimal
from io import BytesIO

from flask import Response, send_file
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from sadyba.core.concurrency import run_in_thread
from sadyba.core.db.transaction import commit_transaction

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 18
MAX_SHEET_NAME_LENGTH = 31
FORBIDDEN_NAME_CHARACTER = re.compile(r"[\[\]:*?/\\']")
NUMBER_FORMATS = {
    "text": "@",
    "money": "#,##0.00",
    "date": "dd.mm.yyyy",
    "datetime": "dd.mm.yyyy hh:mm",
}

# A Decimal with two places is shown as money. A datetime is written in its own time zone.
ExportCell = str | int | Decimal | date | None
# The first row is the header.
ExportRows = Sequence[Sequence[ExportCell]]


def convert_to_hryvnias(kopecks: int) -> Decimal:
    return Decimal(kopecks).scaleb(-2)


def write_row(
    sheet: Worksheet, row_index: int, cells: Sequence[ExportCell], formats: Mapping[str, Format]
) -> None:
    """Write by type, because `Worksheet.write` would turn text such as `=1+1` into a formula."""
    for column_index, cell in enumerate(cells):
        if isinstance(cell, date):
            date_format = formats["datetime" if isinstance(cell, datetime) else "date"]
            moment = cell if isinstance(cell, datetime) else datetime.combine(cell, time())
            sheet.write_datetime(row_index, column_index, moment, date_format)
        elif isinstance(cell, int | Decimal):
            is_money = isinstance(cell, Decimal) and cell.as_tuple().exponent == -2
            number_format = formats["money"] if is_money else None
            sheet.write_number(row_index, column_index, float(cell), number_format)
        elif cell:
            text_format = formats["text" if row_index else "header"]
            sheet.write_string(row_index, column_index, cell, text_format)


def encode_workbook(sheets: Mapping[str, ExportRows]) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        formats = {
            name: workbook.add_format({"num_format": pattern})
            for name, pattern in NUMBER_FORMATS.items()
        }
        formats["header"] = workbook.add_format({"bold": True})
        for name, rows in sheets.items():
            sheet_name = FORBIDDEN_NAME_CHARACTER.sub(" ", name)[:MAX_SHEET_NAME_LENGTH]
            sheet = workbook.add_worksheet(sheet_name)
            sheet.set_column(0, len(rows[0]) - 1, COLUMN_WIDTH)
            sheet.freeze_panes(1, 0)
            for row_index, cells in enumerate(rows):
                write_row(sheet, row_index, cells, formats)
    return output.getvalue()


def build_workbook(sheet_name: str, rows: ExportRows) -> bytes:
    """Return a workbook of one sheet. This ends the current transaction."""
    # Encoding a large town takes seconds, so the connection is released first.
    commit_transaction()
    return run_in_thread(encode_workbook, {sheet_name: rows})


def send_workbook(content: bytes, file_name: str) -> Response:
    response = send_file(BytesIO(content), XLSX_MIME, as_attachment=True, download_name=file_name)
    response.headers["Cache-Control"] = "no-store"
    return response
