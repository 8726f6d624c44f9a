"""Decides whether whoever is invited to a vacated house is the household that left it."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.features.accounts import invites
from sadyba.features.accounts.models import Invite
from sadyba.features.households.queries import IS_LEFT_EMPTY, match_vacated_houses
from sadyba.features.households.schemas import InviteCreate
from sadyba.features.ledger.closing import close_account
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.schemas import BalanceHolder
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def start_new_households(actor: Actor, condition: ColumnElement[bool]) -> None:
    """Assume a newcomer when nobody was asked. The balance stays with the house."""
    statement = select(House).where(
        House.town_id == actor.town_id, match_vacated_houses(), condition
    )
    for house in db.session.scalars(statement.with_for_update(key_share=True, of=House)).all():
        close_account(actor, house, BalanceHolder.BUYER)


def create_invite(actor: Actor, fields: InviteCreate) -> UUID:
    if actor.is_manager and fields.house_id:
        lock_ledger(actor.town_id)
        is_house = House.id == fields.house_id
        if fields.is_same_household is None:
            start_new_households(actor, is_house)
        elif not fields.is_same_household and db.session.scalar(
            exists().where(is_house, IS_LEFT_EMPTY).select()
        ):
            close_account(
                actor, load_house(actor, fields.house_id, lock=True), fields.balance_holder
            )
            invites.revoke_invites(Invite.house_id == fields.house_id)
    return invites.create_invite(actor, fields)
