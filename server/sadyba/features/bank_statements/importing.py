"""Previews or publishes a bank statement."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import update

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.bulk import insert_rows, update_rows
from sadyba.core.db.database import db
from sadyba.core.text.formatting import format_money
from sadyba.core.time.clock import get_now
from sadyba.features.bank_accounts.queries import load_bank_account
from sadyba.features.bank_statements.duplicates import DuplicateFilter
from sadyba.features.bank_statements.headings import STATEMENT_FORMAT
from sadyba.features.bank_statements.models import BankTransaction, BankTransactionStatus
from sadyba.features.bank_statements.payers import build_payer_key
from sadyba.features.bank_statements.planning import Decision, ImportPlanner
from sadyba.features.bank_statements.postings import post_credits
from sadyba.features.bank_statements.rows import CreditReader, check_account, check_columns
from sadyba.features.bank_statements.schemas import PreviewCredit, StatementImportResponse
from sadyba.features.ledger.announcements import publish_bill_change
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import PaymentMethod
from sadyba.features.ledger.postings import NewPayment
from sadyba.features.towns.models import Town
from sadyba.spreadsheets.previews import (
    ImportForm,
    accept_import,
    build_preview_fields,
    read_form_table,
)
from sadyba.spreadsheets.problems import MAX_LISTED_PROBLEMS, check_duplicate_columns


def build_row(town_id: UUID, decision: Decision, created_at: datetime) -> dict[str, Any]:
    credit = decision.credit
    return {
        **{name: value for name, value in vars(credit).items() if name != "row"},
        "id": decision.id,
        "town_id": town_id,
        "created_at": created_at,
        "status": decision.status,
        "reason": decision.reason,
        "posted_amount": credit.amount if decision.house else 0,
        "payer_key": build_payer_key(credit),
        "suggested_house_ids": decision.suggested_house_ids,
        "closed_account_id": decision.closed_account_id,
        "similar_payment_id": decision.similar_payment_id,
    }


def sum_amounts(decisions: Sequence[Decision]) -> int:
    return sum(decision.credit.amount for decision in decisions)


def record_import(actor: Actor, decisions: Sequence[Decision]) -> None:
    count, amount = len(decisions), sum_amounts(decisions)
    change = AuditChange(
        "bank_statement.imported",
        lambda: _(
            "A bank statement was imported. New credits: %(count)s, for %(amount)s",
            count=count,
            amount=format_money(amount),
        ),
        after={"creditCount": count, "amount": amount},
    )
    record_change(actor, change)


def publish_decisions(actor: Actor, decisions: Sequence[Decision]) -> None:
    now = get_now()
    insert_rows(BankTransaction, [build_row(actor.town_id, item, now) for item in decisions])
    postings = [
        (
            item.id,
            NewPayment(
                house=item.house,
                amount=item.credit.amount,
                method=PaymentMethod.BANK,
                paid_on=item.credit.paid_on,
            ),
        )
        for item in decisions
        if item.house
    ]
    post_credits(actor, postings)
    record_import(actor, decisions)
    db.session.execute(
        update(Town).where(Town.id == actor.town_id).values(statement_imported_at=now)
    )
    publish_bill_change(actor.town_id, [])


def describe_credits(decisions: Sequence[Decision]) -> list[PreviewCredit]:
    return [
        PreviewCredit(**vars(item.credit), house_number=item.house.address if item.house else None)
        for item in decisions[:MAX_LISTED_PROBLEMS]
    ]


def import_statement(actor: Actor, form: ImportForm) -> StatementImportResponse:
    table = read_form_table(actor, form, STATEMENT_FORMAT)
    if not form.dry_run:
        lock_ledger(actor.town_id)
    notices = check_account(table, load_bank_account(actor.town_id).iban)
    column_errors = check_columns(table)
    reader = CreditReader(table, actor.today)
    if not column_errors and not check_duplicate_columns(table):
        reader.read_rows()
    problems = notices + column_errors + reader.problems
    duplicate_filter = DuplicateFilter(actor.town_id, reader.credit_rows)
    decisions = ImportPlanner(actor, duplicate_filter.list_new_credits()).list_decisions()
    if not form.dry_run:
        accept_import(actor, table, problems)
        update_rows(BankTransaction, duplicate_filter.added_details)
        publish_decisions(actor, decisions)
    posted = [item for item in decisions if item.status is BankTransactionStatus.POSTED]
    unmatched = [item for item in decisions if item.status is BankTransactionStatus.UNMATCHED]
    return StatementImportResponse(
        **build_preview_fields(form, table, problems),
        posted_count=len(posted),
        posted_amount=sum_amounts(posted),
        unmatched_count=len(unmatched),
        unmatched_amount=sum_amounts(unmatched),
        ignored_count=len(decisions) - len(posted) - len(unmatched),
        duplicate_count=len(reader.credit_rows) - len(decisions),
        debit_count=reader.debit_count,
        posted_credits=describe_credits(posted),
        unmatched_credits=describe_credits(unmatched),
    )
