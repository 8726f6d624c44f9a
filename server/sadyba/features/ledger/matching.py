"""Decides which credit pays which debit of one account. It needs no database."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, datetime
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID


@dataclass(slots=True)
class OpenItem:
    id: UUID
    # The part that is not allocated yet.
    amount: int
    # A debit's due date, or the day on which a credit was paid.
    day: date
    recorded_at: datetime


@dataclass(slots=True)
class Debit(OpenItem):
    period: str


@dataclass(slots=True)
class Credit(OpenItem):
    # The most that the payer meant for each debit that they chose, by its id.
    choices: dict[UUID, int] = field(default_factory=dict)


class Match(NamedTuple):
    credit_id: UUID
    debit_id: UUID
    amount: int
    matched_at: datetime


def match_open_items(debits: list[Debit], credit_items: list[Credit]) -> Counter[tuple[UUID, UUID]]:
    """Pay the chosen debits, then the oldest. Return the amounts by credit id and debit id."""
    amounts: Counter[tuple[UUID, UUID]] = Counter()

    def pay_debit(credit: Credit, debit: Debit, limit: int) -> None:
        if amount := min(credit.amount, debit.amount, limit):
            credit.amount -= amount
            debit.amount -= amount
            amounts[credit.id, debit.id] += amount

    debits.sort(key=lambda debit: (debit.day, debit.period, debit.recorded_at, debit.id))
    credit_items.sort(key=lambda credit: (credit.recorded_at, credit.day, credit.id))
    for credit in credit_items:
        for debit in debits:
            pay_debit(credit, debit, credit.choices.pop(debit.id, 0))
    for credit in credit_items:
        for debit in debits:
            pay_debit(credit, debit, debit.amount)
    return amounts


def match_account(items: Iterable[OpenItem]) -> list[Match]:
    """Replay `items` in the order in which they were recorded, and reduce their amounts.

    The result depends on the records alone, and a new record never changes an earlier match.
    """
    matches = []
    open_items: list[OpenItem] = []
    get_instant = attrgetter("recorded_at")
    for instant, new_items in groupby(sorted(items, key=get_instant), get_instant):
        open_items = [item for item in (*open_items, *new_items) if item.amount]
        amounts = match_open_items(
            [item for item in open_items if isinstance(item, Debit)],
            [item for item in open_items if isinstance(item, Credit)],
        )
        matches += [Match(*ids, amount, instant) for ids, amount in amounts.items()]
    return matches
