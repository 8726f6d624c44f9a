from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.queries import ACTOR_TOWN_ID, fetch_one
from sadyba.features.towns.models import Town
from sadyba.features.towns.schemas import TownResponse

TOWN_DETAIL = select(Town.id, Town.name, Town.timezone, Town.office_phone, Town.guard_phone).where(
    Town.id == ACTOR_TOWN_ID
)


def get_town(actor: Actor) -> TownResponse:
    return fetch_one(TownResponse, TOWN_DETAIL, actor)
