from decimal import Decimal

from dev.server.sample_town import SampleTown, get_past_instant
from sadyba.core.db.audit import AuditChange, AuditEntry, build_entry_rows
from sadyba.core.db.bulk import insert_rows
from sadyba.core.db.database import db
from sadyba.features.accounts.audit import describe_joining
from sadyba.features.households import house_audit


def add_entry(sample: SampleTown, login: str, change: AuditChange, hours_ago: int) -> None:
    [row] = build_entry_rows(sample.town.id, sample.users[login].id, [change])
    insert_rows(AuditEntry, [{**row, "created_at": get_past_instant(hours=hours_ago)}])


def seed_feature(sample: SampleTown) -> None:
    houses = sample.houses
    for number in ("22", "23", "24"):
        houses[number].street = sample.choose_text("Липова", "Lypova")
    houses["24"].archived_at = get_past_instant(hours=50)
    previous_values = house_audit.get_audited_values(houses["23"])
    houses["23"].contact_name = sample.choose_text("Степан Гринюк", "Stepan Hryniuk")
    houses["23"].contact_phone = "+380 67 000 00 99"
    houses["23"].plot_area = Decimal("1250.5")
    db.session.flush()

    add_entry(sample, "manager", house_audit.describe_import(len(houses), 0), 310 * 24)
    for login in ("owner", "resident", "accountant", "technician"):
        add_entry(sample, login, describe_joining(sample.users[login]), 290 * 24)
    add_entry(sample, "manager", house_audit.describe_archiving(houses["24"]), 50)
    add_entry(sample, "accountant", house_audit.describe_update(houses["23"], previous_values), 2)
