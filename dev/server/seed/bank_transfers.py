from dev.server.sample_town import SampleTown, add_record, get_day
from sadyba.features.bank_accounts.models import BankAccount
from sadyba.features.bank_statements.models import (
    BankTransaction,
    BankTransactionStatus,
    UnmatchedReason,
)

UNMATCHED, IGNORED = BankTransactionStatus.UNMATCHED, BankTransactionStatus.IGNORED
NO_HOUSE, SEVERAL_HOUSES = UnmatchedReason.NO_HOUSE, UnmatchedReason.SEVERAL_HOUSES
# Status, reason, kopecks, payer, purpose, suggested house numbers.
CREDITS = [
    (UNMATCHED, NO_HOUSE, 2000_00, "Кравець Богдан", "Комунальні послуги", ["21"]),
    (UNMATCHED, SEVERAL_HOUSES, 4000_00, "Мороз Оксана", "буд. 7 та буд. 31", ["7", "31"]),
    (UNMATCHED, NO_HOUSE, 750_00, "Данилюк Ігор", "За охорону", []),
    (IGNORED, NO_HOUSE, 9840_15, "ТОВ «Еквайринг»", "Відшкодування за картками", []),
]


def seed_feature(sample: SampleTown) -> None:
    add_record(
        BankAccount(
            town_id=sample.town.id,
            recipient_name="ОК «Сосновий Бір»",
            # Made-up numbers with valid checksums.
            iban="UA983999990000026000000000001",
            tax_code="99999902",
        )
    )
    for index, (status, reason, amount, payer, purpose, numbers) in enumerate(CREDITS):
        add_record(
            BankTransaction(
                town_id=sample.town.id,
                status=status,
                reason=reason,
                paid_on=get_day(-1 - index),
                amount=amount,
                posted_amount=0,
                purpose=purpose,
                payer_name=payer,
                payer_key=payer,
                suggested_house_ids=[sample.houses[number].id for number in numbers],
            )
        )
