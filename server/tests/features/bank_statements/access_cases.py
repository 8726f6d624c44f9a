from io import BytesIO

from tests.features.bank_accounts.access_cases import add_bank_account
from tests.features.bank_statements.factories import BankTransactionFactory, Line, build_privat24
from tests.features.bills.access_cases import build_empty_request
from tests.support.access import OFFICE_STAFF, AccessCase


def create_transaction(community):
    return BankTransactionFactory(town=community.town, suggested_house_ids=[community.house.id])


def build_import_request(_record):
    return {"data": {"file": (BytesIO(build_privat24(Line("буд. 12"))), "statement.csv")}}


def build_assignment(transaction):
    part = {"houseId": str(transaction.suggested_house_ids[0]), "amount": transaction.amount}
    return {"json": {"parts": [part]}}


CASES = [
    AccessCase(
        "importBankStatement", OFFICE_STAFF, add_bank_account, build_request=build_import_request
    ),
    AccessCase("listBankTransactions", OFFICE_STAFF, create_transaction),
    AccessCase(
        "assignBankTransaction", OFFICE_STAFF, create_transaction, build_request=build_assignment
    ),
    AccessCase(
        "ignoreBankTransaction", OFFICE_STAFF, create_transaction, build_request=build_empty_request
    ),
    AccessCase(
        "undoBankTransaction", OFFICE_STAFF, create_transaction, build_request=build_empty_request
    ),
]
