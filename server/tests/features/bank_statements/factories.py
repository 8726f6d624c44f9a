from datetime import date
from typing import NamedTuple

from factory import LazyAttribute

from sadyba.features.bank_statements.models import BankTransaction, BankTransactionStatus
from tests.features.bank_accounts.factories import OTHER_IBAN, TOWN_IBAN
from tests.support.factories import RecordFactory
from tests.support.workbooks import build_xlsx


class BankTransactionFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = BankTransaction

    class Params:
        town = None

    town_id = LazyAttribute(lambda transaction: transaction.town.id)
    status = BankTransactionStatus.UNMATCHED
    paid_on = date(2026, 1, 5)
    amount = 500_00
    posted_amount = 0
    purpose = "Комунальні"
    payer_name = "Мороз Оксана"
    suggested_house_ids = ()


class Line(NamedTuple):
    """A row of a statement. A negative `amount` is a debit."""

    purpose: str
    amount: float = 500
    day: str = "05.01.2026"
    payer: str = "Гнатюк Роман"
    payer_iban: str = OTHER_IBAN
    minute: int = 0


def build_privat24(*lines, iban=TOWN_IBAN, currency="UAH"):
    rows = [
        "ЄДРПОУ;МФО;Рахунок;Валюта;Номер документу;Дата операції;Рахунок кореспондента;"
        "ЄДРПОУ кореспондента;Кореспондент;Сума;Призначення платежу;"
    ]
    rows += [
        f"32855961;322313;{iban};{currency};1;{line.day};{line.payer_iban};1759013776;"
        f"{line.payer};{line.amount};{line.purpose};"
        for line in lines
    ]
    return "\r\n".join(rows).encode("cp1251")


def build_ibank2(*lines, iban=TOWN_IBAN, currency="UAH"):
    """With the Latin `i` that this system writes."""
    rows = [
        "Рахунок;Валюта;Дата операцiї;Код операцiї;Рахунок кореспондента;Кореспондент;"
        "Дата документа;Дебет;Кредит;Призначення платежу;Гривневе покриття;Ідентифікатор операції"
    ]
    for line in lines:
        amount = f"{abs(line.amount):.2f}".replace(".", ",")
        amounts = f";{amount}" if line.amount > 0 else f"{amount};"
        rows.append(
            f"{iban};{currency};{line.day} 10:{line.minute:02}:00;1;{line.payer_iban};{line.payer};"
            f"{line.day};{amounts};{line.purpose.replace('і', 'i')};{amount};{7000 + line.minute}"
        )
    return "\r\n".join(rows).encode("cp1251")


def build_monobank(*lines, iban=TOWN_IBAN, currency="UAH"):
    header = [
        *("Дата\nоперації", "Час операції", "Вид операції\n(дебет/кредит)", "Деталі операції"),
        *("Контрагент", "IBAN контрагента", "Сума в валюті рахунку", "Валюта операції"),
        "Залишок після операції в валюті рахунку",
    ]
    rows = [
        [
            *(line.day, f"10:{line.minute:02}:00", "Кредит" if line.amount > 0 else "Дебет"),
            *(line.purpose, line.payer, line.payer_iban, abs(line.amount), currency, 9000),
        ]
        for line in lines
    ]
    return build_xlsx({"Виписка": [[f"Виписка за рахунком {iban}"], [], header, *rows]})


def import_file(client, content, **fields):
    return client.upload_file(content, "statement", "/bank-statements/import", **fields)


def import_lines(client, *lines, **fields):
    response = import_file(client, build_privat24(*lines), **fields)
    assert response.status_code == 200, response.json
    return response.json


def list_transactions(client, status="unmatched"):
    return client.list_items("/bank-transactions", status=status)
