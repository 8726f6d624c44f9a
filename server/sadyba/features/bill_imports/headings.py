"""The column headings and service names that are certain, in Ukrainian, Russian and English."""

import re
from collections.abc import Iterable

from sadyba.core.schemas import MAX_NAME_LENGTH
from sadyba.core.text.normalization import truncate_text
from sadyba.features.bill_imports.schemas import BillColumnType
from sadyba.features.ledger.models import Utility
from sadyba.features.towns.house_columns import HOUSE_COLUMN_TYPES
from sadyba.spreadsheets import headings
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.dates import MONTH_WORD

# The utility, and the label of an `other`.
Service = tuple[Utility, str | None]

BALANCE = (
    r"борг|заборгованість|сальдо|залишок|переплата|аванс|баланс|[со]плачено|долг|задолженность"
    r"|остаток|balance|debt|arrears|overdue|paid"
)
MEASUREMENT = (
    r"((попередн|поточн|предыдущ|текущ)\w+ )?(показник|показники|показання|показания)|тариф|обсяг"
    r"|кількість|площа|объ[её]м|количество|площадь|((previous|current) )?reading|tariff|rate"
    r"|usage|quantity|area"
)
NOT_A_CHARGE = (
    rf"({BALANCE})( на (початок|кінець|начало|конец)( \w+)?)?|{MEASUREMENT}|{headings.UNIT_WORD}"
)
UTILITY_NAMES = {
    BillColumnType.WATER: headings.WATER_HEADING,
    BillColumnType.POWER: headings.POWER_HEADING,
    BillColumnType.GAS: headings.GAS_HEADING,
    BillColumnType.WASTE: (
        r"((вивезення|вивіз|вывоз) )?(сміття|тпв|(побутов\w+ )?відход(и|ів)|мусора?|т[бк]о)"
        r"|(waste|garbage|trash|rubbish)( removal| collection)?"
    ),
    BillColumnType.MAINTENANCE: (
        r"(утримання|обслуговування|експлуатація|содержание|обслуживание|эксплуатация)"
        r"( будинк(у|ів)| дома| містечка| городка)?( та| і| и)?( прибудинкової)?"
        r"( території| территории)?|експлуатаційні( витрати| послуги)?|maintenance|upkeep"
    ),
    BillColumnType.OTHER: (
        rf"(інші|прочие)( послуги| услуги)?|(інше|прочее|other)(?!.*\b({NOT_A_CHARGE})\b)( .+)?"
    ),
}
ANY_UTILITY = "|".join(UTILITY_NAMES.values())
AMOUNT = (
    r"нарах(овано|ування|ована|увань)?|сумм?а|вартість|начисл(ено|ени[еяй])|стоимость"
    r"|amount|charged?s?|sum|cost"
)
# The words that leave a heading's type as it is: "Нараховано за газ за квітень, грн" is gas.
FILLER = rf"{AMOUNT}|грн|гривень|uah|за|for|з пдв|с ндс|місяць|месяц|{MONTH_WORD}|20\d\d( р| г)?"
IGNORED_HEADING = (
    rf"({NOT_A_CHARGE})( ({ANY_UTILITY}))?( ({headings.UNIT_WORD}))?"
    rf"|({ANY_UTILITY}) ({NOT_A_CHARGE})"
    rf"|{headings.TOTAL_WORD}|({headings.TOTAL_WORD} )?(до [со]плати|к оплате|due|to pay|payable)"
    rf"|{headings.DESCRIPTION_HEADING}"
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


def strip_filler(heading: str) -> str:
    return headings.remove_words(FILLER, heading)


class ServiceNames:
    """Recognizes the built-in utilities and `labels`, the services that the town has named."""

    def __init__(self, labels: Iterable[str]) -> None:
        self.labels = {strip_filler(headings.normalize_heading(label)): label for label in labels}
        self.labels.pop("", None)

    def recognize_heading(self, heading: str) -> BillColumnType | None:
        if strip_filler(heading) in self.labels:
            return BillColumnType.OTHER
        return recognize_heading(heading)

    def build_label(self, name: str) -> str:
        """Return the tariff's own spelling if `name` has one, so that it is billed once."""
        label = truncate_text(OTHER_PREFIX.sub("", name), MAX_NAME_LENGTH)
        return self.labels.get(strip_filler(headings.normalize_heading(label)), label)

    def recognize_service(self, name: str) -> Service | None:
        """Return what a cell names. `Інше: охорона` is a labelled `other`."""
        column_type = self.recognize_heading(headings.normalize_heading(name))
        if OTHER_PREFIX.match(name) or column_type is BillColumnType.OTHER:
            return Utility.OTHER, self.build_label(name)
        return (
            (Utility(column_type), None) if column_type and column_type in UTILITY_NAMES else None
        )

    def build_format(self) -> TableFormat[BillColumnType]:
        return TableFormat(
            name="bills",
            column_types=BillColumnType,
            recognize=self.recognize_heading,
            merged_types=(*map(BillColumnType, HOUSE_COLUMN_TYPES), BillColumnType.UTILITY),
            repeatable_types=(BillColumnType.OTHER,),
        )
