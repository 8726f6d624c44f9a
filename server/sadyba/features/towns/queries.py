from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.queries import fetch_one
from sadyba.features.towns.models import Town
from sadyba.features.towns.schemas import TownResponse


def get_town(actor: Actor) -> TownResponse:
    statement = select(
        Town.id,
        Town.name,
        Town.timezone,
        Town.office_phone,
        Town.guard_phone,
        Town.normal_request_hours,
        Town.urgent_request_hours,
        Town.address,
        Town.directions,
    )
    return fetch_one(TownResponse, statement.where(Town.id == actor.town_id))
