from tests.features.bank_accounts.factories import ACCOUNT, BankAccountFactory
from tests.support.access import OFFICE_STAFF, RESIDENTS, AccessCase


def add_bank_account(community):
    """Returns no record, because no response has the account's id."""
    BankAccountFactory(town=community.town)


CASES = [
    AccessCase("getBankAccount", OFFICE_STAFF, add_bank_account),
    AccessCase("setBankAccount", ("manager",), build_request=lambda _record: {"json": ACCOUNT}),
    AccessCase("getTransferDetails", RESIDENTS, add_bank_account),
]
