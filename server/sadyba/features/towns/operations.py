from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.towns.audit import get_audited_settings, record_town_change
from sadyba.features.towns.models import House, Town
from sadyba.features.towns.schemas import TownConfiguration, TownUpdate


def create_town(configuration: TownConfiguration) -> Town:
    town = Town(**configuration.model_dump())
    db.session.add(town)
    db.session.flush()
    record_town_change(town, None, before={})
    return town


def publish_town_change(town_id: UUID) -> None:
    publish_event("town:changed", [get_town_room(town_id)])


def configure_town(town: Town, configuration: TownConfiguration) -> None:
    before = get_audited_settings(town)
    apply_changes(town, configuration)
    record_town_change(town, None, before)
    publish_town_change(town.id)


def update_town(actor: Actor, changes: TownUpdate) -> None:
    town = load_record(Town, Town.id == actor.town_id, lock=True)
    before = get_audited_settings(town)
    apply_changes(town, changes)
    record_town_change(town, actor.id, before)
    publish_town_change(town.id)


def load_house(actor: Actor, house_id: UUID, *, lock: bool = False) -> House:
    """Load a house of the town for staff, or the actor's own house for a household member."""
    conditions = [House.id == house_id, House.town_id == actor.town_id]
    if actor.house_id:
        conditions.append(House.id == actor.house_id)
    return load_record(House, *conditions, lock=lock)


def load_active_house(actor: Actor, house_id: UUID, *, lock: bool = False) -> House:
    """Load a house that is to get a new record, which an archived house cannot."""
    house = load_house(actor, house_id, lock=lock)
    if house.archived_at:
        message = _("House %(number)s is archived. Restore it first.", number=house.address)
        raise ConflictError("house_archived", message)
    return house
