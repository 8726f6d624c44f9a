"""Reads the hidden rows and columns of an XLSB file. Names and offsets follow [MS-XLSB]."""

from collections.abc import Iterator
from struct import unpack_from

from sadyba.spreadsheets.cells import MAX_COLUMN_COUNT, SheetMarkup

BRT_ROW_HDR = 0
BRT_COL_INFO = 60
BRT_BUNDLE_SH = 156
ROW_HIDDEN_FLAG = 0x10
COLUMN_HIDDEN_FLAG = 0x01
MAX_VARINT_BYTES = 4


def read_varint(content: bytes, offset: int) -> tuple[int, int]:
    """Return the little-endian base-128 number at `offset`, and the offset after it."""
    value = 0
    for index, byte in enumerate(content[offset : offset + MAX_VARINT_BYTES]):
        value |= (byte & 0x7F) << 7 * index
        if byte < 0x80:
            return value, offset + index + 1
    raise ValueError(f"The number at offset={offset} has no last byte")


def read_string(record: bytes, offset: int) -> tuple[str, int]:
    """Return the XLWideString at `offset`, and the offset after it."""
    (length,) = unpack_from("<I", record, offset)
    end = offset + 4 + 2 * length
    return record[offset + 4 : end].decode("utf-16-le"), end


def iterate_records(content: bytes, *record_types: int) -> Iterator[tuple[int, bytes]]:
    offset = 0
    while offset < len(content):
        record_type, offset = read_varint(content, offset)
        size, offset = read_varint(content, offset)
        if record_type in record_types:
            yield record_type, content[offset : offset + size]
        offset += size


def iterate_sheet_relationships(workbook: bytes) -> Iterator[tuple[str, str]]:
    """Yield the name and the relationship id of each sheet."""
    for _record_type, record in iterate_records(workbook, BRT_BUNDLE_SH):
        relationship_id, offset = read_string(record, 8)
        yield read_string(record, offset)[0], relationship_id


def read_xlsb_sheet_markup(content: bytes) -> SheetMarkup:
    markup = SheetMarkup()
    for record_type, record in iterate_records(content, BRT_ROW_HDR, BRT_COL_INFO):
        if record_type == BRT_ROW_HDR:
            row_index, flags = unpack_from("<I7xB", record)
            if flags & ROW_HIDDEN_FLAG:
                markup.hidden_row_indexes.add(row_index)
        else:
            first_index, last_index, flags = unpack_from("<II8xB", record)
            if flags & COLUMN_HIDDEN_FLAG:
                end_index = min(last_index + 1, MAX_COLUMN_COUNT)
                markup.hidden_column_indexes.update(range(first_index, end_index))
    return markup
