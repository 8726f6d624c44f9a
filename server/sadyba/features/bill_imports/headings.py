"""Recognizes column headings and utility names, in Ukrainian and English."""

import re
from functools import lru_cache

from sadyba.core.schemas import MAX_NAME_LENGTH
from sadyba.core.text.normalization import normalize_search_text, truncate_text
from sadyba.features.bill_imports.schemas import BillColumnMeaning as Meaning
from sadyba.features.bills.models import Utility
from sadyba.spreadsheets.tables import TOTAL_WORD


def compile_stems(*stems: str) -> re.Pattern[str]:
    """Match any of the regular expressions `stems` at the start of a word."""
    return re.compile(rf"(?<!\w)(?:{'|'.join(stems)})")


BALANCE = compile_stems(
    "борг|заборг|до [со]плат|сальдо|залиш|переплат|[со]плачено|аванс|баланс",
    r"balance|debt|due\b|paid\b|arrears|outstanding|overdue|owed|to pay|payable",
)
MEASUREMENT = compile_stems(
    "показ|лічильник|тариф|обсяг|кількіст|площ",
    r"reading|meter|tariff|rate\b|usage|quantity|area\b",
)
# "no" is what `normalize_search_text` makes of "№".
DESCRIPTION = compile_stems(
    r"[зп][/.]п\b|^(no|n|#|id|код)\.?$|піб\b|п\. ?і\. ?б|прізвищ|власник|платник|телефон|приміт",
    r"коментар|^(дата|період|місяць|рік|термін|date|period|month|year|(full )?name$)",
    r"owner|payer|phone|e-?mail|notes?\b|comment",
)
# Such a column holds a quantity or a tariff, whichever utility it names.
PHYSICAL_UNIT = compile_stems(r"квт|kwh|[мm] ?[23]\b|куб|кв\. ?м|гкал")
# Such a column may or may not be the month's charge.
UNCERTAIN_AMOUNT = compile_stems(
    r"[со]плата|пільг|субсид|перерах|коригув|пен[яі]\b|без пдв|^пдв|попередн|минул|payment|previous"
)
UTILITY_STEMS = {
    Meaning.WATER: compile_stems(r"вод[аиу]\b|водопост|[хг]вп\b|water"),
    Meaning.POWER: compile_stems(
        r"електро(енерг|пост)|електрика|ел[./-]? ?ен|е/е\b|світло\b|electricity|power"
    ),
    Meaning.GAS: compile_stems(r"газ[у]?\b|газопост|gas\b"),
    Meaning.WASTE: compile_stems(r"сміт|тпв\b|відход|waste(?! ?water)|garbage|trash|rubbish"),
    Meaning.MAINTENANCE: compile_stems("утриман|обслуговув|експлуатац|maintenance|upkeep"),
    Meaning.OTHER: compile_stems(r"^(інше|інші|other)\b"),
}
# The first match wins: "Вид нарахування" names a utility, and "Вартість послуги" is an amount.
GENERAL_STEMS = [
    (Meaning.UTILITY, compile_stems(r"вид\b|тип\b|назва послуг|стаття|type\b")),
    (Meaning.AMOUNT, compile_stems(r"нарах|сума\b|вартіст|amount|charge|sum\b|cost\b")),
    (Meaning.UTILITY, compile_stems("послуг|utility|service")),
    (Meaning.ACCOUNT, compile_stems(r"особов|рахун|о[/.]? ?р\b|account")),
    (Meaning.HOUSE, compile_stems(r"будин|буд\b|ділянк|котедж|house|plot|cottage")),
]
OTHER_PREFIX = re.compile(r"^(інше|other)\s*[:–—-]\s*(?=\S)", re.IGNORECASE)
# Latin look-alikes inside a Cyrillic word, typed on the wrong keyboard layout.
MIXED_SCRIPT_LETTER = re.compile(r"(?<=[а-яіїєґ])[aceiopxy]|[aceiopxy](?=[а-яіїєґ])")
LATIN_TO_CYRILLIC = str.maketrans("aceiopxy", "асеіорху")


def clean_heading(heading: str) -> str:
    text = heading.replace("_", " ")
    return MIXED_SCRIPT_LETTER.sub(lambda match: match[0].translate(LATIN_TO_CYRILLIC), text)


def is_quantity_heading(heading: str) -> bool:
    return bool(PHYSICAL_UNIT.search(normalize_search_text(heading)))


def recognize_heading(heading: str) -> Meaning | None:
    """Return the meaning of a `heading` folded by `normalize_search_text`, if it is certain."""
    text = clean_heading(heading)
    if BALANCE.search(text) or MEASUREMENT.search(text) or DESCRIPTION.search(text):
        return Meaning.IGNORED
    if PHYSICAL_UNIT.search(text) or UNCERTAIN_AMOUNT.search(text):
        return None
    utilities = [meaning for meaning, stems in UTILITY_STEMS.items() if stems.search(text)]
    if utilities:
        return utilities[0] if len(utilities) == 1 else None
    if re.match(TOTAL_WORD, text):
        return Meaning.IGNORED
    return next((meaning for meaning, stems in GENERAL_STEMS if stems.search(text)), None)


def build_label(name: str) -> str:
    return truncate_text(OTHER_PREFIX.sub("", name), MAX_NAME_LENGTH)


@lru_cache(maxsize=256)
def recognize_utility(name: str) -> tuple[Utility, str | None] | None:
    """Return the utility and the label that a cell names. `Інше: охорона` is a labelled `other`."""
    meaning = recognize_heading(normalize_search_text(name))
    if OTHER_PREFIX.match(name) or meaning is Meaning.OTHER:
        return Utility.OTHER, build_label(name)
    return (Utility(meaning), None) if meaning and meaning in UTILITY_STEMS else None
