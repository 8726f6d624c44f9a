"""Recognizes column headings. A heading is recognized as a whole, never by one of its words."""

import re
from collections.abc import Callable, Mapping
from enum import StrEnum
from typing import TypeVar

from sadyba.core.text.normalization import LOWERCASE_LATIN_TO_CYRILLIC, normalize_search_text
from sadyba.spreadsheets.cells import MAX_QUOTED_LENGTH

ColumnTypeT = TypeVar("ColumnTypeT", bound=StrEnum)
# Takes a heading from `normalize_heading`, and returns None unless its type is certain.
Recognizer = Callable[[str], ColumnTypeT | None]

# The patterns below match headings from `normalize_heading`, which turns № into `no`.
NUMBER_WORD = r"(номер|no|n|nr|number)"
HOUSE_WORD = (
    r"(буд(инок|инку)?|котеджу?|ділянк[аи]|дома?|коттеджа?|участ(ок|ка)|house|cottage|plot)"
)
HOUSE_HEADING = rf"({NUMBER_WORD} )?{HOUSE_WORD}( {HOUSE_WORD})?( {NUMBER_WORD})?"
STREET_HEADING = r"(назва )?вул(иц[яі])?|ул(ица)?|street( name)?"
ACCOUNT_HEADING = (
    rf"({NUMBER_WORD} )?((особов\w+ |особ |ос )?рах(унок|унку)?|о ?р|(лицев\w+ )?сч[её]та?|л ?с"
    rf"|(personal )?account)( {NUMBER_WORD})?"
)
WATER_HEADING = (
    r"((холодн|гаряч|горяч)\w+ )?(вод[аиуы]|водопостачання|водоснабжение)"
    r"( (та |і |и )?(водовідведення|водоотведение))?|[хг]в[пс]|water( supply)?"
)
POWER_HEADING = (
    r"[еэ]лектро ?([еэ]нерг[іи][яюїи]|постачання|снабжение)|електрик[аиу]|электричество"
    r"|[еэ]л ?[еэ]н(ерг[іи]я)?|[еэ] [еэ]|світл[оа]|свет|electricity|power"
)
GAS_HEADING = r"(природн\w+ )?газ[уа]?( природн\w+)?|газопостачання|газоснабжение|(natural )?gas"
UNIT_WORD = r"квт( год| ч)?|kwh|[мm] ?[23]|куб( м)?|кв м|гкал"
DESCRIPTION_HEADING = (
    r"п ?і ?б|ф ?и ?о|прізвище|фамилия|власник|владелец|собственник|платник|плательщик|примітк[аи]"
    r"|примечание|коментар|комментарий|(full )?name|owner|payer|e ?mail|notes?|comment"
)
TOTAL_WORD = r"(разом|[ву]сього|підсум(ок|ки)|загалом|итого|всего|(grand |sub)?totals?)\b"
# Digits in such a column are a label, so their sum means nothing.
IDENTIFIER_HEADING = re.compile(
    rf"({NUMBER_WORD} ?)?[зп] ?п|{NUMBER_WORD}|id|код|(номер )?телефону?|тел|phone( number)?"
    r"|рік|год|year|місяць|месяц|month|період|период|period|дата|date"
)
# Latin look-alikes inside a Cyrillic word, typed on the wrong keyboard layout.
MIXED_SCRIPT_LETTER = re.compile(r"(?<=[а-яіїєґ])[aceiopxy]|[aceiopxy](?=[а-яіїєґ])")
SYMBOL_WORDS = str.maketrans({"№": " no ", "#": " no ", "₴": " грн ", "%": " percent "})


def normalize_heading(heading: str) -> str:
    """Return the words of `heading` in lower case: `№ ділянки (₴)` is `no ділянки грн`."""
    text = normalize_search_text(heading[:MAX_QUOTED_LENGTH].translate(SYMBOL_WORDS))
    text = MIXED_SCRIPT_LETTER.sub(
        lambda match: match[0].translate(LOWERCASE_LATIN_TO_CYRILLIC), text
    )
    return " ".join(re.findall(r"[^\W_]+", text.replace("'", "")))


def remove_words(pattern: str, heading: str) -> str:
    return " ".join(re.sub(rf"\b({pattern})\b", "", heading).split())


def build_recognizer(
    patterns: Mapping[ColumnTypeT, str], filler: str | None = None
) -> Recognizer[ColumnTypeT]:
    """Return a function that gives the first type whose pattern matches a whole heading.

    `filler` matches the words that do not change a heading's type, such as a currency.
    """
    compiled_patterns = {key: re.compile(pattern) for key, pattern in patterns.items()}

    def recognize_heading(heading: str) -> ColumnTypeT | None:
        subject = remove_words(filler, heading) if filler else heading
        for text in (heading, subject):
            for column_type, pattern in compiled_patterns.items():
                if pattern.fullmatch(text):
                    return column_type
        return None

    return recognize_heading
