"""The column headings of Privat24 for business, iBank 2 UA and monobank for business."""

from sadyba.features.bank_statements.schemas import StatementColumnType as ColumnType
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.headings import NUMBER_WORD, build_recognizer

PARTY = r"(кореспондент|контрагент|платник)"
TAX_CODE = r"(код )?(єдрпоу|іпн|рнокпп)"
PATTERNS = {
    ColumnType.DATE: r"дата( [іiт]а? час)?( операці\w+| проводки| проведення| платежу)?",
    ColumnType.TIME: r"час( операці\w+| проводки| проведення)?",
    ColumnType.AMOUNT: r"сума( [ву] валюті рахунку| платежу)?",
    ColumnType.DIRECTION: r"(вид|тип) операці\w+( дебет кредит)?|дебет кредит",
    ColumnType.CREDIT: r"кредит|надходження",
    ColumnType.DEBIT: r"дебет|списання",
    ColumnType.CURRENCY: r"валюта( операці\w+| рахунку)?",
    ColumnType.PURPOSE: r"призначення( платежу)?|деталі операці\w+",
    ColumnType.PAYER_NAME: rf"{PARTY}|(назва|найменування) {PARTY}а",
    ColumnType.PAYER_IBAN: rf"(рахунок|iban) {PARTY}а",
    ColumnType.OWN_IBAN: r"(ваш )?рахунок|iban",
    ColumnType.OPERATION_ID: r"ідентифікатор операці\w+",
    ColumnType.DOCUMENT_NUMBER: (
        rf"{NUMBER_WORD} (документ[ау]|платіжно\w+ (доручення|інструкці\w+))"
    ),
    ColumnType.REFERENCE: (
        rf"{TAX_CODE}( {PARTY}а)?|(мфо|назва банк[ау])( банк[ау])?( {PARTY}а)?|код операці\w+"
        r"|дата (документ[ау]|валютування)|гривневе покриття|залишок( .*)?|курс( .*)?|референс"
        r"|сума [ву] валюті операці\w+|сума комісі\w+( .*)?|еквівалент( .*)?|mcc"
    ),
}

STATEMENT_FORMAT = TableFormat(
    name="bank_statement",
    column_types=ColumnType,
    recognize=build_recognizer(PATTERNS, filler="грн|uah"),
    merged_types=(ColumnType.DATE, ColumnType.OWN_IBAN, ColumnType.CURRENCY),
    repeatable_types=(ColumnType.REFERENCE, ColumnType.CURRENCY),
)
