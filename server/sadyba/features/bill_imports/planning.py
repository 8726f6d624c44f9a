"""Compares a file's charges with the month's. It writes nothing."""

from dataclasses import replace

from flask_babel import gettext as _

from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.text.formatting import format_money
from sadyba.features.bill_batches.billed_month import BilledMonth, ChargeKey, MonthBill
from sadyba.features.bill_batches.models import BatchSource
from sadyba.features.bill_batches.plans import BatchPlan, Charge, Credit
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.spreadsheets.problems import ImportProblem, build_notice


class ImportPlanner:
    """Fills `plan` and `notices` in `plan_charges`."""

    def __init__(self, month: BilledMonth, overwrite: bool) -> None:
        self.month = month
        self.overwrite = overwrite
        self.plan = BatchPlan()
        self.notices: list[ImportProblem] = []

    def plan_charges(
        self, charges: dict[ChargeKey, Charge], credit_charges: dict[ChargeKey, Charge]
    ) -> None:
        for key, charge in iterate_cooperatively(charges.items()):
            self.plan_bill(charge)
            if key not in credit_charges:
                self.check_removed_credit(charge)
        for key, charge in iterate_cooperatively(credit_charges.items()):
            self.plan_credit(charge)
            if key not in charges:
                self.plan_bill(replace(charge, amount=0))

    def add_notice(self, charge: Charge, amount: int, code: str, hint: str) -> None:
        message = _(
            "House %(number)s, “%(name)s”: %(amount)s",
            number=charge.house.address,
            name=get_charge_name(charge.utility, charge.label),
            amount=format_money(amount),
        )
        self.notices.append(build_notice(charge.row, code, message, hint))

    def is_withheld(self, charge: Charge, amount: int, code: str, cause: str) -> bool:
        """Count a charge that would undo a person's work. Only `overwrite` applies it."""
        self.plan.conflict_count += 1
        if not self.overwrite:
            hint = _(
                "%(cause)s The file's %(amount)s is left out unless you choose it",
                cause=cause,
                amount=format_money(charge.amount),
            )
            self.add_notice(charge, amount, code, hint)
        return not self.overwrite

    def plan_bill(self, charge: Charge) -> None:
        self.plan.total_amount += charge.amount
        bill = self.month.bills.get(charge.key)
        if bill is None or bill.is_void:
            if charge.amount:
                self.plan_new_bill(charge)
            return
        if bill.amount == charge.amount:
            self.plan.unchanged_count += 1
        elif charge.amount:
            self.plan_correction(charge, bill)
        else:
            hint = _("The file charges nothing. Cancel the bill if it is wrong")
            self.add_notice(charge, bill.amount, "charge_removed", hint)

    def plan_correction(self, charge: Charge, bill: MonthBill) -> None:
        is_as_imported = any(
            (last.source, last.record_id, last.amount) == (BatchSource.IMPORT, bill.id, bill.amount)
            for last in self.month.published_bills.get(charge.key, [])[-1:]
        )
        if bill.calculation:
            code, cause = "bill_from_run", _("It was billed from tariffs.")
        else:
            code, cause = "bill_edited", _("It was set by hand.")
        if is_as_imported or not self.is_withheld(charge, bill.amount, code, cause):
            self.plan.corrections.append((charge, bill))

    def plan_new_bill(self, charge: Charge) -> None:
        void_bill = self.month.bills.get(charge.key)
        published = self.month.published_bills.get(charge.key, [])
        if void_bill:
            # An amount that this bill never had is the accountant's new figure for it.
            known_amounts = {void_bill.amount, *(item.amount for item in published)}
            is_repeat = not published or charge.amount in known_amounts
            cause = _("It was cancelled.")
            if is_repeat and self.is_withheld(charge, void_bill.amount, "bill_void", cause):
                return
        elif published:
            cause = _("It was moved to another month or service.")
            if self.is_withheld(charge, published[-1].amount, "bill_edited", cause):
                return
        self.plan.new_charges.append(charge)

    def sum_active_credits(self, charge: Charge) -> int:
        published = self.month.published_credits.get(charge.key, [])
        return sum(item.credited_amount for item in published)

    def plan_credit(self, charge: Charge) -> None:
        published = self.month.published_credits.get(charge.key, [])
        credited_amount = self.sum_active_credits(charge)
        if credited_amount == charge.amount:
            self.plan.unchanged_count += 1
            return
        is_reversed = any(not item.credited_amount for item in published[-1:])
        cause = _("This credit was reversed.")
        if is_reversed and self.is_withheld(charge, charge.amount, "credit_reversed", cause):
            return
        self.plan.credits.append(Credit(charge, credited_amount or None))
        hint = _("A negative amount makes no bill. It is credited to the house's account")
        self.add_notice(charge, charge.amount, "credit", hint)

    def check_removed_credit(self, charge: Charge) -> None:
        if credited_amount := self.sum_active_credits(charge):
            hint = _("The file no longer has this credit. Reverse it if it is wrong")
            self.add_notice(charge, credited_amount, "credit_removed", hint)
