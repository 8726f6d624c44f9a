"""The columns of a house list. A plot's area is recognized only together with its unit."""

from sadyba.features.households.schemas import HouseColumnType
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.headings import (
    ACCOUNT_HEADING,
    HOUSE_HEADING,
    STREET_HEADING,
    build_recognizer,
)

AREA = r"(площа|площадь|розмір|размер|area|size)"
PLOT = r"((земельн\w+ )?(ділянк[аи]|участ(ок|ка))|земл[яіи]|plot|land)"
PLOT_AREA_HEADING = rf"({AREA} {PLOT}|{PLOT} {AREA})"
PLOT_HEADING = rf"({PLOT_AREA_HEADING}|{PLOT})"
BUILDING = r"(будинку|будівлі|житла|котеджу|дома|floor|house|living)"
SQUARE_METERS = r"(м ?2|m ?2|кв ?м|м ?кв|sq ?m)"
SOTKAS = r"(сот(ок|ки|ка|ках|их)?|sot(kas?|ok)?)"
HECTARES = r"(га|гектар\w*|ha|hectares?)"
OWNER = r"(власника?|владел(ец|ьца)|собственника?|owner|contact)"
RESIDENTS = r"(мешканці|мешканців|проживаючих|проживає|зареєстровано|осіб|жильцов|residents?)"

HEADING_PATTERNS = {
    HouseColumnType.HOUSE: rf"{HOUSE_HEADING}|номер|number",
    HouseColumnType.STREET: STREET_HEADING,
    HouseColumnType.ACCOUNT: rf"{ACCOUNT_HEADING}|accountnumber",
    HouseColumnType.HUB: r"((id|no|номер|код) )?хаб[ау]?( id| сигналізації)?"
    r"|(alarm ?)?hub( ?id)?",
    # `plotarea` is the API's field, which is in square metres.
    HouseColumnType.PLOT_AREA: rf"{PLOT_HEADING} {SQUARE_METERS}|plotarea",
    HouseColumnType.PLOT_SOTKAS: rf"(({PLOT_HEADING}|{AREA}|кількість) )?{SOTKAS}",
    HouseColumnType.PLOT_HECTARES: rf"(({PLOT_HEADING}|{AREA}) )?{HECTARES}",
    HouseColumnType.FLOOR_AREA: rf"((загальна |общая )?{AREA} {BUILDING}|{BUILDING} ?{AREA})"
    rf"( {SQUARE_METERS})?|(будинок|дом) {SQUARE_METERS}",
    HouseColumnType.RESIDENT_COUNT: r"((кількість|к сть|количество|кол во|number of) )?"
    rf"{RESIDENTS}( осіб| ?count)?",
    HouseColumnType.CONTACT_NAME: rf"((піб|п і б|фио) )?{OWNER}( ?name)?|піб|п і б|фио"
    r"|контактна особа",
    HouseColumnType.CONTACT_PHONE: r"(номер |контактн\w+ )?(телефон[уа]?|тел)"
    rf"( {OWNER})?|({OWNER} ?)?phone( number)?",
}
HOUSE_FORMAT = TableFormat(
    name="houses",
    column_types=HouseColumnType,
    recognize=build_recognizer(HEADING_PATTERNS, filler="в|у|in"),
    merged_types=(HouseColumnType.STREET,),
    list_type=HouseColumnType.HOUSE,
)
