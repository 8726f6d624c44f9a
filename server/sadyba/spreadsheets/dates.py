"""Finds the months that a title or a heading names."""

import re

from flask_babel import gettext as _

from sadyba.core.text.formatting import format_period
from sadyba.core.text.normalization import normalize_search_text
from sadyba.spreadsheets.cells import quote_cell
from sadyba.spreadsheets.columns import IGNORED
from sadyba.spreadsheets.headings import ColumnTypeT, normalize_heading
from sadyba.spreadsheets.problems import ImportProblem, build_notice
from sadyba.spreadsheets.tables import Table

MONTH_NAMES = [
    r"січ(ень|ня|ні)|январ[ьяе]|january",
    r"лют(ий|ого|ому)|феврал[ьяе]|february",
    r"берез(ень|ня|ні)|март[ае]?|march",
    r"квіт(ень|ня|ні)|апрел[ьяе]|april",
    r"трав(ень|ня|ні)|ма[йяе]|may",
    r"черв(ень|ня|ні)|июн[ьяе]|june",
    r"лип(ень|ня|ні)|июл[ьяе]|july",
    r"серп(ень|ня|ні)|август[ае]?|august",
    r"верес(ень|ня|ні)|сентябр[ьяе]|september",
    r"жовт(ень|ня|ні)|октябр[ьяе]|october",
    r"листопад[аі]?|ноябр[ьяе]|november",
    r"груд(ень|ня|ні)|декабр[ьяе]|december",
]
PERIOD_HEADING = re.compile("місяць|месяц|month|період|период|period")
MONTH_WORD = "|".join(MONTH_NAMES)
# A month after a day's number is part of a date, such as the day when the report was printed.
NAMED_MONTHS = [
    re.compile(rf"(?<!\d )\b(?:{name})\b(?:\W{{1,3}}(?P<year>20\d\d))?") for name in MONTH_NAMES
]
NUMBERED_MONTHS = [
    re.compile(r"(?<![\d./-])(?P<month>0[1-9]|1[0-2])[./-](?P<year>20\d\d)(?![\d./-]\d)"),
    re.compile(r"(?<![\d./-])(?P<year>20\d\d)[./-](?P<month>0[1-9]|1[0-2])(?![./-]?\d)"),
]


def find_months(text: str) -> set[tuple[int, int | None]]:
    """Return the month and the year, if given, of each `за грудень 2026` or `12.2026` in `text`."""
    folded_text = normalize_search_text(text).replace("_", " ")
    months = {
        (month, int(match["year"]) if match["year"] else None)
        for month, pattern in enumerate(NAMED_MONTHS, start=1)
        for match in pattern.finditer(folded_text)
    }
    for pattern in NUMBERED_MONTHS:
        months |= {
            (int(item["month"]), int(item["year"])) for item in pattern.finditer(folded_text)
        }
    return months


def check_period(table: Table[ColumnTypeT], file_name: str, period: str) -> list[ImportProblem]:
    """Report a table that names months, none of which is `period`. The first source decides."""
    year, month = map(int, period.split("-"))
    period_cells = [
        column.sample
        for column in table.columns
        if PERIOD_HEADING.fullmatch(normalize_heading(column.heading))
    ]
    headings = [column.heading for column in table.columns if column.type != IGNORED]
    for texts in (table.titles, period_cells, headings, [table.sheet_name or ""], [file_name]):
        months = {text: found for text in texts if (found := find_months(text))}
        if any(found & {(month, year), (month, None)} for found in months.values()):
            return []
        if months:
            message = _("The file says “%(text)s”", text=quote_cell(next(iter(months))))
            hint = _("You are importing it for %(month)s", month=format_period(period))
            return [build_notice(1, "period_mismatch", message, hint)]
    return []
