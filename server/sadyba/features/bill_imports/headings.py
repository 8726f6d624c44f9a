"""The column headings and service names that are certain, in Ukrainian, Russian and English."""

import re
from functools import lru_cache

from sadyba.core.schemas import MAX_NAME_LENGTH
from sadyba.core.text.normalization import truncate_text
from sadyba.features.bill_imports.schemas import BillColumnType
from sadyba.features.ledger.models import Utility
from sadyba.spreadsheets import headings
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.dates import MONTH_WORD

UTILITY_NAMES = {
    BillColumnType.WATER: (
        r"((холодн|гаряч|горяч)\w+ )?(вод[аиуы]|водопостачання|водоснабжение)"
        r"( (та |і |и )?(водовідведення|водоотведение))?|[хг]в[пс]|water( supply)?"
    ),
    BillColumnType.POWER: (
        r"[еэ]лектро ?([еэ]нерг[іи][яюїи]|постачання|снабжение)|електрик[аиу]|электричество"
        r"|[еэ]л ?[еэ]н(ерг[іи]я)?|[еэ] [еэ]|світло|свет|electricity|power"
    ),
    BillColumnType.GAS: (
        r"(природн\w+ )?газ[уа]?( природн\w+)?|газопостачання|газоснабжение|(natural )?gas"
    ),
    BillColumnType.WASTE: (
        r"((вивезення|вивіз|вывоз) )?(сміття|тпв|(побутов\w+ )?відход(и|ів)|мусора?|т[бк]о)"
        r"|(waste|garbage|trash|rubbish)( removal| collection)?"
    ),
    BillColumnType.MAINTENANCE: (
        r"(утримання|обслуговування|експлуатація|содержание|обслуживание|эксплуатация)"
        r"( будинк(у|ів)| дома| містечка| городка)?( та| і| и)?( прибудинкової)?"
        r"( території| территории)?|експлуатаційні( витрати| послуги)?|maintenance|upkeep"
    ),
    BillColumnType.OTHER: r"(інші|прочие)( послуги| услуги)?|(інше|прочее|other)( .+)?",
}
ANY_UTILITY = "|".join(UTILITY_NAMES.values())
AMOUNT = (
    r"нарах(овано|ування|ована|увань)?|сумм?а|вартість|начисл(ено|ени[еяй])|стоимость"
    r"|amount|charged?s?|sum|cost"
)
# The words that leave a heading's type as it is: "Нараховано за газ за квітень, грн" is gas.
FILLER = rf"{AMOUNT}|грн|гривень|uah|за|for|з пдв|с ндс|місяць|месяц|{MONTH_WORD}|20\d\d( р| г)?"
BALANCE = (
    r"борг|заборгованість|сальдо|залишок|переплата|аванс|баланс|[со]плачено|долг|задолженность"
    r"|остаток|balance|debt|arrears|overdue|paid"
)
MEASUREMENT = (
    r"((попередн|поточн|предыдущ|текущ)\w+ )?(показник|показники|показання|показания)|тариф|обсяг"
    r"|кількість|площа|объ[её]м|количество|площадь|((previous|current) )?reading|tariff|rate"
    r"|usage|quantity|area"
)
UNIT = r"квт( год| ч)?|kwh|[мm] ?[23]|куб( м)?|кв м|гкал"
NOT_A_CHARGE = rf"({BALANCE})( на (початок|кінець|начало|конец)( \w+)?)?|{MEASUREMENT}|{UNIT}"
DESCRIPTION = (
    r"п ?і ?б|ф ?и ?о|прізвище|фамилия|власник|владелец|собственник|платник|плательщик|примітк[аи]"
    r"|примечание|коментар|комментарий|(full )?name|owner|payer|e ?mail|notes?|comment"
)
IGNORED_HEADING = (
    rf"({NOT_A_CHARGE})( ({ANY_UTILITY}))?( ({UNIT}))?|({ANY_UTILITY}) ({NOT_A_CHARGE})"
    rf"|{headings.TOTAL_WORD}|({headings.TOTAL_WORD} )?(до [со]плати|к оплате|due|to pay|payable)"
    rf"|{DESCRIPTION}"
)
OTHER_PREFIX = re.compile(r"^(інше|прочее|other)\s*[:–—-]\s*(?=\S)", re.IGNORECASE)

recognize_heading = headings.build_recognizer(
    {
        BillColumnType.HOUSE: headings.HOUSE_HEADING,
        BillColumnType.STREET: headings.STREET_HEADING,
        BillColumnType.ACCOUNT: headings.ACCOUNT_HEADING,
        BillColumnType.AMOUNT: (rf"({AMOUNT})( ({FILLER}|послуги|услуги))*"),
        BillColumnType.UTILITY: (
            r"((вид|тип|назва|найменування|наименование) )?(послуг[аи]|услуг[аи])|стаття|статья"
            r"|(вид|тип)( нарахування| начисления| платежу)?|(utility|service)( type| name)?|type"
        ),
        **UTILITY_NAMES,
        BillColumnType.IGNORED: IGNORED_HEADING,
    },
    FILLER,
)

BILL_FORMAT = TableFormat(
    name="bills",
    column_types=BillColumnType,
    recognize=recognize_heading,
    merged_types=(
        BillColumnType.HOUSE,
        BillColumnType.STREET,
        BillColumnType.ACCOUNT,
        BillColumnType.UTILITY,
    ),
    repeatable_types=(BillColumnType.OTHER,),
)


def build_label(name: str) -> str:
    return truncate_text(OTHER_PREFIX.sub("", name), MAX_NAME_LENGTH)


@lru_cache(maxsize=256)
def recognize_utility(name: str) -> tuple[Utility, str | None] | None:
    """Return the utility and the label that a cell names. `Інше: охорона` is a labelled `other`."""
    column_type = recognize_heading(headings.normalize_heading(name))
    if OTHER_PREFIX.match(name) or column_type is BillColumnType.OTHER:
        return Utility.OTHER, build_label(name)
    return (Utility(column_type), None) if column_type and column_type in UTILITY_NAMES else None
