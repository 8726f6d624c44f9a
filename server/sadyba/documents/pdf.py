"""Renders documents as A4 PDFs in the app's typeface. Text stays text, whatever it looks like."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from pathlib import Path
from threading import Lock
from typing import Any
from xml.sax.saxutils import escape

from flask import Response, send_file
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, PageBreak, Paragraph, SimpleDocTemplate, Table
from segno import make_qr

from sadyba.core.concurrency import run_in_thread
from sadyba.core.db.transaction import commit_transaction

PDF_MIME = "application/pdf"
FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR, SEMIBOLD = "Geist-Regular", "Geist-SemiBold"
FOREGROUND, MUTED, BORDER = HexColor("#1A1714"), HexColor("#6B645B"), HexColor("#CFC7BA")
MARGIN = 16 * mm
# A payment link has up to 77 modules, and the National Bank asks for 0.5 mm or more each.
QR_SIZE = 46 * mm
QR_MASK = 2
# SimpleDocTemplate pads its frame by 6 points on each side.
CONTENT_WIDTH = A4[0] - 2 * MARGIN - 12

BODY = ParagraphStyle("body", fontName=REGULAR, fontSize=10, leading=14, textColor=FOREGROUND)
STRONG = ParagraphStyle("strong", BODY, fontName=SEMIBOLD)
CAPTION = ParagraphStyle("caption", BODY, fontSize=9, leading=12, textColor=MUTED)
DETAIL_LABEL = ParagraphStyle("detail_label", CAPTION, spaceBefore=4)
TITLE = ParagraphStyle("title", STRONG, fontSize=20, leading=25, spaceBefore=4, spaceAfter=2)
HEADING = ParagraphStyle("heading", STRONG, fontSize=13, leading=17, spaceBefore=18, keepWithNext=1)
PROSE = ParagraphStyle("prose", BODY, spaceBefore=10)
TOTAL = ParagraphStyle("total", STRONG, fontSize=14, leading=18)


@dataclass(frozen=True)
class TextBlock:
    text: str
    is_heading: bool = False


@dataclass(frozen=True)
class TableColumn:
    heading: str
    # Relative to the other columns.
    width: int
    is_numeric: bool = False


@dataclass(frozen=True)
class TableBlock:
    """The lines of a cell after its first are set as a caption."""

    columns: Sequence[TableColumn]
    rows: Sequence[Sequence[str]]
    total_row: Sequence[str] | None = None


@dataclass(frozen=True)
class SummaryBlock:
    """Labelled figures in the right half of the page. The last one is the result."""

    rows: Sequence[tuple[str, str]]


@dataclass(frozen=True)
class QrCodeBlock:
    """A QR code of `content`, with `heading` and the labelled `details` beside it."""

    content: str
    heading: str
    details: Sequence[tuple[str, str]]


Block = TextBlock | TableBlock | SummaryBlock | QrCodeBlock


@dataclass(frozen=True)
class Document:
    """Starts on a new page. `issuer` stands above `title`, and `subtitle` below it."""

    issuer: str
    title: str
    subtitle: str
    blocks: Sequence[Block]


class SerializedCanvas(Canvas):
    """Saving subsets the shared fonts through one read position, so threads must take turns."""

    save_lock = Lock()

    def save(self) -> None:
        with self.save_lock:
            super().save()


class QrCode(Flowable):
    def __init__(self, content: str) -> None:
        super().__init__()
        # Choosing the best of the eight masks takes most of the encoding time. Any is valid.
        self.matrix = make_qr(content, error="m", mask=QR_MASK).matrix
        self.width = self.height = QR_SIZE

    def draw(self) -> None:
        module_size = QR_SIZE / len(self.matrix)
        self.canv.transform(module_size, 0, 0, -module_size, 0, QR_SIZE)
        path = self.canv.beginPath()
        for row_index, row in enumerate(self.matrix):
            for run in re.finditer(b"\x01+", row):
                path.rect(run.start(), row_index, len(run[0]), 1)
        self.canv.drawPath(path, stroke=0, fill=1)


@cache
def register_fonts() -> None:
    for name in (REGULAR, SEMIBOLD):
        registerFont(TTFont(name, FONT_DIRECTORY / f"{name}.ttf"))


@cache
def align_right(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name}_right", style, alignment=TA_RIGHT)


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    return Paragraph(escape(text).replace("\n", "<br/>"), style)


def build_row(
    cells: Sequence[str], columns: Sequence[TableColumn], style: ParagraphStyle
) -> list[list[Paragraph]]:
    row = []
    for cell, column in zip(cells, columns, strict=True):
        first_line, _separator, caption = cell.partition("\n")
        row.append(
            [
                build_paragraph(text, align_right(text_style) if column.is_numeric else text_style)
                for text, text_style in ((first_line, style), (caption, CAPTION))
                if text
            ]
        )
    return row


def build_table(rows: list[Any], widths: list[float], commands: list[Any], **options: Any) -> Table:
    padding = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        ("LEFTPADDING", (0, 0), (0, -1), 0),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
    ]
    return Table(rows, widths, style=padding + commands, spaceBefore=14, **options)


def render_table(block: TableBlock) -> Table:
    columns = block.columns
    rows = [build_row([column.heading for column in columns], columns, CAPTION)]
    rows += [build_row(cells, columns, BODY) for cells in block.rows]
    if block.total_row:
        rows.append(build_row(block.total_row, columns, STRONG))
    width_unit = CONTENT_WIDTH / sum(column.width for column in columns)
    widths = [column.width * width_unit for column in columns]
    return build_table(rows, widths, [("LINEBELOW", (0, 0), (-1, -1), 0.5, BORDER)], repeatRows=1)


def render_summary(block: SummaryBlock) -> Table:
    columns = [TableColumn("", 1), TableColumn("", 1, is_numeric=True)]
    *figures, result = block.rows
    rows = [
        *(build_row(cells, columns, BODY) for cells in figures),
        build_row(result, columns, TOTAL),
    ]
    rule = ("LINEABOVE", (0, -1), (-1, -1), 1, FOREGROUND)
    return build_table(rows, [CONTENT_WIDTH * 0.35, CONTENT_WIDTH * 0.25], [rule], hAlign="RIGHT")


def render_qr_code(block: QrCodeBlock) -> Table:
    details = [build_paragraph(block.heading, STRONG)]
    for label, value in block.details:
        details += [build_paragraph(label, DETAIL_LABEL), build_paragraph(value, BODY)]
    widths = [QR_SIZE + 6 * mm, CONTENT_WIDTH - QR_SIZE - 6 * mm]
    commands = [
        ("LINEABOVE", (0, 0), (-1, 0), 0.5, BORDER),
        ("TOPPADDING", (0, 0), (-1, 0), 6 * mm),
    ]
    return build_table([[QrCode(block.content), details]], widths, commands)


def render_block(block: Block) -> Flowable:
    match block:
        case TextBlock():
            return build_paragraph(block.text, HEADING if block.is_heading else PROSE)
        case TableBlock():
            return render_table(block)
        case SummaryBlock():
            return render_summary(block)
        case QrCodeBlock():
            return render_qr_code(block)


def encode_pdf(documents: Sequence[Document]) -> bytes:
    flowables: list[Flowable] = []
    for document in documents:
        flowables += [
            build_paragraph(document.issuer, CAPTION),
            build_paragraph(document.title, TITLE),
            build_paragraph(document.subtitle, BODY),
            *map(render_block, document.blocks),
            PageBreak(),
        ]
    output = BytesIO()
    template = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=documents[0].title,
        author=documents[0].issuer,
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=MARGIN,
        bottomMargin=MARGIN,
    )
    template.build(flowables, canvasmaker=SerializedCanvas)
    return output.getvalue()


def build_pdf(documents: Sequence[Document]) -> bytes:
    """Return one PDF of `documents`, which must not be empty. This ends the current transaction."""
    register_fonts()
    # Laying out a large town's invoices takes seconds, so the connection is released first.
    commit_transaction()
    return run_in_thread(encode_pdf, documents)


def send_pdf(content: bytes, file_name: str) -> Response:
    response = send_file(BytesIO(content), PDF_MIME, as_attachment=True, download_name=file_name)
    response.headers["Cache-Control"] = "no-store"
    return response
