from uuid import UUID

from sadyba.core.access import OFFICE
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event


def publish_member_change(town_id: UUID, household_id: UUID | None) -> None:
    """Publish `member:changed` to the office and the household. Staff have no `household_id`."""
    rooms = [get_role_room(town_id, role) for role in OFFICE]
    if household_id:
        rooms.append(get_household_room(household_id))
    publish_event("member:changed", rooms)
