from typing import Annotated

from flask_babel import gettext as _
from pydantic import AfterValidator, Field
from stdnum import iban
from stdnum.ua import edrpou, rntrc

from sadyba.core.schemas import Kopecks, Schema, build_value_error, limit_text
from sadyba.core.text.normalization import normalize_code
from sadyba.features.bank_accounts.links import ENCODING, MAX_RECIPIENT_LENGTH, normalize_field


def validate_recipient_name(text: str) -> str:
    name = normalize_field(text)
    if (
        not name
        or not name.isprintable()
        or name.encode(ENCODING, "ignore").decode(ENCODING) != name
    ):
        raise build_value_error(
            _("Banks accept only Ukrainian and Latin letters, digits and punctuation.")
        )
    return name


def validate_iban(text: str) -> str:
    number = normalize_code(text)
    if not number.isascii() or not number.startswith("UA") or not iban.is_valid(number):
        raise build_value_error(_("This IBAN has a mistake. It is UA followed by 27 digits."))
    return number


def validate_tax_code(text: str) -> str:
    code = normalize_code(text)
    if not code.isascii() or not (edrpou.is_valid(code) or rntrc.is_valid(code)):
        raise build_value_error(_("This code has a mistake. It has 8 digits, or 10 for a person."))
    return code


class BankAccountUpdate(Schema):
    recipient_name: Annotated[
        str, limit_text(MAX_RECIPIENT_LENGTH), AfterValidator(validate_recipient_name)
    ]
    iban: Annotated[str, limit_text(50), AfterValidator(validate_iban)]
    tax_code: Annotated[str, limit_text(20), AfterValidator(validate_tax_code)]


class BankAccountResponse(Schema):
    """Each field is null until a manager sets the account."""

    recipient_name: str | None = None
    iban: str | None = None
    tax_code: str | None = None


class TransferQuery(Schema):
    amount: Annotated[Kopecks | None, Field(description="By default, what the house owes.")] = None


class TransferDetailsResponse(Schema):
    recipient_name: str
    iban: str
    tax_code: str
    purpose: str
    amount: Annotated[int | None, Field(description="Null if none was given and nothing is owed.")]
    payment_link: Annotated[str, Field(description="In the National Bank's format 002.")]
