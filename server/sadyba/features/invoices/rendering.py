"""Lays out invoices and statements as documents."""

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.text.formatting import (
    format_money,
    format_numeric_day,
    format_period,
    format_quantity,
)
from sadyba.documents.pdf import Document, QrCodeBlock, SummaryBlock, TableBlock, TableColumn
from sadyba.features.bank_accounts.models import BankAccount
from sadyba.features.bank_accounts.queries import build_transfer_details
from sadyba.features.invoices.schemas import InvoiceLine, InvoiceResponse
from sadyba.features.ledger.adjustments import get_reason_name
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.features.ledger.models import AdjustmentReason, PaymentMethod
from sadyba.features.ledger.postings import get_method_name
from sadyba.features.ledger.schemas import (
    CalculationTerm,
    CalculationUnit,
    EntryType,
    StatementEntry,
    StatementQuery,
    StatementResponse,
)


def describe_account(house_number: str, account_number: str | None) -> str:
    house = _("House %(number)s", number=house_number)
    label = _("Personal account")
    return f"{house} · {label} {account_number}" if account_number else house


def describe_balance(balance: int) -> tuple[str, str]:
    return _("Overpayment") if balance < 0 else _("To pay"), format_money(abs(balance))


def get_unit_name(unit: CalculationUnit) -> str:
    return {
        CalculationUnit.KWH: _("kWh"),
        CalculationUnit.M3: _("m³"),
        CalculationUnit.M2: _("m²"),
        CalculationUnit.PERSON: _("pers."),
    }[unit]


def describe_term(term: CalculationTerm) -> str:
    rate = format_quantity(term.rate, "#,##0.00####")
    if term.unit is None:
        return rate
    text = f"{format_quantity(term.quantity)} {get_unit_name(term.unit)} × {rate}"
    if term.previous_value is None or term.value is None:
        return text
    return f"{text} ({format_quantity(term.previous_value)} – {format_quantity(term.value)})"


def build_line_cells(line: InvoiceLine) -> list[str]:
    arithmetic = "\n+ ".join(map(describe_term, line.calculation or []))
    amounts = (line.amount, line.paid_amount, line.amount - line.paid_amount)
    name = get_charge_name(line.utility, line.label)
    return [f"{name}\n{arithmetic}", format_numeric_day(line.due_date), *map(format_money, amounts)]


def build_transfer_blocks(
    account: BankAccount | None, invoice: InvoiceResponse
) -> list[QrCodeBlock]:
    if account is None:
        return []
    transfer = build_transfer_details(
        account, invoice.house_number, invoice.account_number, invoice.balance
    )
    details = [
        (_("Recipient"), transfer.recipient_name),
        ("IBAN", transfer.iban),
        (_("Tax code"), transfer.tax_code),
        (_("Payment purpose"), transfer.purpose),
    ]
    return [QrCodeBlock(transfer.payment_link, _("Scan with your bank's app to pay"), details)]


def build_invoice_document(
    actor: Actor, invoice: InvoiceResponse, bank_account: BankAccount | None
) -> Document:
    unpaid_amount = invoice.billed_amount - invoice.paid_amount
    totals = map(format_money, (invoice.billed_amount, invoice.paid_amount, unpaid_amount))
    lines = TableBlock(
        [
            TableColumn(_("Service"), 34),
            TableColumn(_("Due date"), 15),
            TableColumn(_("Charged"), 17, is_numeric=True),
            TableColumn(_("Paid"), 17, is_numeric=True),
            TableColumn(_("Left to pay"), 17, is_numeric=True),
        ],
        [build_line_cells(line) for line in invoice.lines],
        [_("Total"), "", *totals],
    )
    figures = [(_("Charged for the month"), format_money(invoice.billed_amount))]
    figures += [
        (
            describe_credit(payment.method, payment.reason)
            + f"\n{format_numeric_day(payment.date)}",
            format_money(-payment.amount),
        )
        for payment in invoice.payments
    ]
    if invoice.other_amount:
        figures.append((_("Unpaid for other months"), format_money(invoice.other_amount)))
    return Document(
        issuer=f"{actor.town_name} · " + _("As of %(day)s", day=format_numeric_day(actor.today)),
        title=_("Invoice for %(month)s", month=format_period(invoice.period)),
        subtitle=describe_account(invoice.house_number, invoice.account_number),
        blocks=[
            lines,
            SummaryBlock([*figures, describe_balance(invoice.balance)]),
            *build_transfer_blocks(bank_account, invoice),
        ],
    )


def describe_credit(method: PaymentMethod | None, reason: AdjustmentReason | None) -> str:
    if method:
        return get_method_name(method)
    return get_reason_name(reason) if reason else ""


def describe_entry(entry: StatementEntry) -> str:
    if entry.utility and entry.period:
        return f"{get_charge_name(entry.utility, entry.label)}\n{format_period(entry.period)}"
    name = describe_credit(entry.method, entry.reason)
    if entry.type in (EntryType.PAYMENT_REVERSAL, EntryType.ADJUSTMENT_REVERSAL):
        return _("Reversed: %(name)s", name=name)
    return f"{name}\n{entry.note or ''}"


def build_statement_document(
    actor: Actor, statement: StatementResponse, query: StatementQuery
) -> Document:
    first_day = query.first_day or next((entry.date for entry in statement.entries), actor.today)
    days = " – ".join(map(format_numeric_day, (first_day, query.last_day or actor.today)))
    rows = [["", _("Balance at the start"), "", format_money(statement.opening_balance)]]
    rows += [
        [
            format_numeric_day(entry.date),
            describe_entry(entry),
            format_money(entry.amount),
            format_money(entry.balance),
        ]
        for entry in statement.entries
    ]
    columns = [
        TableColumn(_("Date"), 14),
        TableColumn(_("Entry"), 48),
        TableColumn(_("Amount"), 19, is_numeric=True),
        TableColumn(_("Balance"), 19, is_numeric=True),
    ]
    return Document(
        issuer=f"{actor.town_name} · {days}",
        title=_("Account statement"),
        subtitle=describe_account(statement.house_number, statement.account_number),
        blocks=[
            TableBlock(columns, rows),
            SummaryBlock([describe_balance(statement.closing_balance)]),
        ],
    )
