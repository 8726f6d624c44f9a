"""The column headings of meter and reading lists, in Ukrainian, Russian and English."""

from sadyba.features.meter_imports.schemas import MeterColumnType
from sadyba.features.towns.house_columns import HOUSE_COLUMN_TYPES
from sadyba.spreadsheets import headings
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.dates import MONTH_WORD

METER = r"лічильник[аи]?|сч[её]тчика?|meter"
READING = r"показник[иа]?|показання|покази|показания|readings?|value"
DAY = r"день|денна|денні|дневные|day|[тt] ?1"
NIGHT = r"ніч|нічна|нічні|ночь|ночные|night|[тt] ?2"
LATEST = r"(поточн|текущ|початков|начальн)\w+|current|initial"
# The words that leave a heading's type as it is: "Поточні показання води, м³" is water.
FILLER = (
    rf"{METER}|{READING}|{headings.UNIT_WORD}|{LATEST}"
    rf"|зона|zone|за|for|{MONTH_WORD}|20\d\d( р| г)?"
)
UTILITY_NAMES = {
    MeterColumnType.WATER: headings.WATER_HEADING,
    MeterColumnType.GAS: headings.GAS_HEADING,
    MeterColumnType.POWER: rf"({headings.POWER_HEADING})( ({DAY}))?|[еэ]лектро({METER})",
}
ANY_UTILITY = "|".join(UTILITY_NAMES.values())
NOT_A_VALUE = (
    r"(попередн|предыдущ)\w+|previous|спожито|споживання|витрата|різниця|расход|разница"
    r"|consumption|тариф|tariff|сумм?а( грн)?|одиниця виміру|unit of measure|remark"
)

recognize_heading = headings.build_recognizer(
    {
        MeterColumnType.HOUSE: headings.HOUSE_HEADING,
        MeterColumnType.STREET: headings.STREET_HEADING,
        MeterColumnType.ACCOUNT: headings.ACCOUNT_HEADING,
        MeterColumnType.SERIAL_NUMBER: (
            rf"(серійний|заводський|серийный|заводской|serial)( {headings.NUMBER_WORD})?"
            rf"|{headings.NUMBER_WORD} ({METER})|meter {headings.NUMBER_WORD}"
        ),
        MeterColumnType.UTILITY: rf"тип|вид|послуга|услуга|ресурс|utility|type|{METER}",
        MeterColumnType.NAME: r"назва|название|meter name|розташування",
        MeterColumnType.ZONE: r"(тарифна |tariff )?(зона|zone)",
        MeterColumnType.VALUE: (
            rf"(({LATEST}) )?({READING})( ({METER}|{headings.UNIT_WORD}))?|{DAY}"
        ),
        MeterColumnType.NIGHT_VALUE: rf"(({headings.POWER_HEADING}) )?({NIGHT})",
        **UTILITY_NAMES,
        MeterColumnType.IGNORED: (
            rf"({NOT_A_VALUE})( ({ANY_UTILITY}))?( ({DAY}|{NIGHT}))?"
            rf"|({ANY_UTILITY}) ({NOT_A_VALUE})|{headings.DESCRIPTION_HEADING}"
        ),
    },
    FILLER,
)


def build_format(name: str) -> TableFormat[MeterColumnType]:
    return TableFormat(
        name=name,
        column_types=MeterColumnType,
        recognize=recognize_heading,
        merged_types=(
            *map(MeterColumnType, HOUSE_COLUMN_TYPES),
            MeterColumnType.UTILITY,
            MeterColumnType.NAME,
            MeterColumnType.SERIAL_NUMBER,
        ),
    )


METER_FORMAT = build_format("meters")
READING_FORMAT = build_format("meter_readings")
