"""Builds the National Bank's payment link, format 002."""

from base64 import urlsafe_b64encode

from sadyba.core.text.normalization import APOSTROPHES, truncate_text
from sadyba.features.bank_accounts.models import BankAccount

LINK_PREFIX = "https://bank.gov.ua/qr/"
# In UTF-8, the longest Cyrillic name and purpose exceed the format's 500 bytes.
ENCODING, ENCODING_CODE = "cp1251", "2"
MAX_RECIPIENT_LENGTH = 70
MAX_PURPOSE_LENGTH = 140


def normalize_field(text: str) -> str:
    """Return `text` on one line, since a line break would shift the link's fields."""
    return " ".join(text.translate(APOSTROPHES).split())


def build_purpose(address: str, account_number: str | None) -> str:
    """The text is Ukrainian for every user, because banks and the statement import read it."""
    account = f"о/р {account_number}, " if account_number else ""
    purpose = normalize_field(f"Оплата послуг, {account}буд. {address}")
    return truncate_text(purpose, MAX_PURPOSE_LENGTH).encode(ENCODING, "replace").decode(ENCODING)


def build_payment_link(account: BankAccount, purpose: str, amount: int | None) -> str:
    """Without `amount`, the payer types one in the bank's app."""
    lines = [
        *("BCD", "002", ENCODING_CODE, "UCT", ""),
        account.recipient_name,
        account.iban,
        f"UAH{amount // 100}.{amount % 100:02}" if amount else "",
        account.tax_code,
        *("", "", purpose, ""),
    ]
    content = "".join(f"{line}\n" for line in lines).encode(ENCODING)
    return LINK_PREFIX + urlsafe_b64encode(content).decode().rstrip("=")
