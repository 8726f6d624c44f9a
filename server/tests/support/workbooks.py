"""Builds workbook files from rows, by sheet name."""

import struct
from io import BytesIO
from zipfile import ZipFile

import openpyxl
import xlwt
from xlwt.CompoundDoc import XlsDoc

ODS_NAMESPACE = "urn:oasis:names:tc:opendocument:xmlns"


def save_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_xlsx(sheets, hidden_rows=(), merged_rows=()):
    """`hidden_rows` has row numbers; `merged_rows`, `(first row, last row, column)` numbers."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
        for number in hidden_rows:
            sheet.row_dimensions[number].hidden = True
        for first, last, column in merged_rows:
            sheet.merge_cells(start_row=first, end_row=last, start_column=column, end_column=column)
    return save_workbook(workbook)


def build_xls(sheets, hidden_rows=(), merged_rows=()):
    workbook = xlwt.Workbook()
    for name, rows in sheets.items():
        sheet = workbook.add_sheet(name)
        for row_index, row in enumerate(rows):
            for column_index, value in enumerate(row):
                if value is not None:
                    sheet.write(row_index, column_index, value)
        for number in hidden_rows:
            sheet.row(number - 1).hidden = True
        for first, last, column in merged_rows:
            sheet.merge(first - 1, last - 1, column - 1, column - 1)
    return save_workbook(workbook)


def build_ods_row(row, number, hidden_rows, merged_rows):
    heights = {column: last - first + 1 for first, last, column in merged_rows if first == number}
    cells = "".join(
        f'<table:table-cell office:value-type="string" '
        f'table:number-rows-spanned="{heights.get(column, 1)}"><text:p>{value or ""}</text:p>'
        "</table:table-cell>"
        for column, value in enumerate(row, start=1)
    )
    visibility = "collapse" if number in hidden_rows else "visible"
    return f'<table:table-row table:visibility="{visibility}">{cells}</table:table-row>'


def build_ods(sheets, hidden_rows=(), merged_rows=()):
    tables = ""
    for name, rows in sheets.items():
        body = "".join(
            build_ods_row(row, number, hidden_rows, merged_rows)
            for number, row in enumerate(rows, start=1)
        )
        tables += f'<table:table table:name="{name}">{body}</table:table>'
    namespaces = " ".join(
        f'xmlns:{name}="{ODS_NAMESPACE}:{name}:1.0"' for name in ("office", "table", "text")
    )
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("mimetype", "application/vnd.oasis.opendocument.spreadsheet")
        archive.writestr("META-INF/manifest.xml", "<manifest/>")
        archive.writestr(
            "content.xml",
            f"<office:document-content {namespaces}><office:body><office:spreadsheet>{tables}"
            "</office:spreadsheet></office:body></office:document-content>",
        )
    return buffer.getvalue()


def pack_record(record_type, content=b""):
    return struct.pack("<HH", record_type, len(content)) + content


def build_excel95(rows):
    """Return a BIFF5 workbook of text in Windows-1251 that names no code page."""
    end = pack_record(0x000A)
    start = pack_record(0x0809, struct.pack("<4H", 0x0500, 0x0005, 2412, 1993))
    start += pack_record(0x00E0, bytes(16))
    sheet_offset = len(start) + len(pack_record(0x0085, bytes(8))) + len(end)
    stream = start + pack_record(0x0085, struct.pack("<IHB", sheet_offset, 0, 1) + b"A") + end
    stream += pack_record(0x0809, struct.pack("<4H", 0x0500, 0x0010, 2412, 1993))
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            text = value.encode("cp1251")
            position = struct.pack("<4H", row_index, column_index, 0, len(text))
            stream += pack_record(0x0204, position + text)
    buffer = BytesIO()
    XlsDoc().save(buffer, stream + end)
    return buffer.getvalue()
