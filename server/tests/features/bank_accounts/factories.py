from base64 import urlsafe_b64decode

from factory import LazyAttribute

from sadyba.features.bank_accounts.models import BankAccount
from tests.support.factories import RecordFactory

TOWN_IBAN = "UA213223130000026007233566001"
OTHER_IBAN = "UA903052992990004149123456789"
ACCOUNT = {"recipientName": "ОК «Сосновий Бір»", "iban": TOWN_IBAN, "taxCode": "32855961"}


class BankAccountFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = BankAccount

    class Params:
        town = None

    town_id = LazyAttribute(lambda account: account.town.id)
    recipient_name = ACCOUNT["recipientName"]
    iban = TOWN_IBAN
    tax_code = ACCOUNT["taxCode"]


def decode_link(link):
    content = link.removeprefix("https://bank.gov.ua/qr/")
    return urlsafe_b64decode(content + "==").decode("cp1251").split("\n")
