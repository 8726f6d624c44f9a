"""The socket event, the notification and the audit entries of meters."""

from collections.abc import Iterable
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import OFFICE
from sadyba.core.db.audit import AuditChange
from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.text.formatting import format_period
from sadyba.features.meters.models import Meter, MeterReading, MeterUtility
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent
from sadyba.features.towns.models import House

METERS_PATH = "/meters"
CORRECTION_CONTENT = NotificationContent(
    NotificationCategory.BILLS,
    METERS_PATH,
    lambda: _("A meter reading was corrected"),
    lambda: _("The management company changed one of your readings. Take a look."),
)


def get_meter_type_name(utility: MeterUtility) -> str:
    match utility:
        case MeterUtility.WATER:
            return _("Water meter")
        case MeterUtility.GAS:
            return _("Gas meter")
        case MeterUtility.POWER:
            return _("Power meter")


def get_meter_name(meter: Meter) -> str:
    return meter.name or get_meter_type_name(meter.utility)


def publish_house_changes(town_id: UUID, houses: Iterable[House], **ids: UUID) -> None:
    household_rooms = [get_household_room(house.household_id) for house in houses]
    office_rooms = [get_role_room(town_id, role) for role in sorted(OFFICE)]
    publish_event("meter:changed", household_rooms + office_rooms, **ids)


def publish_meter_change(meter: Meter) -> None:
    house = db.session.get_one(House, meter.house_id)
    publish_house_changes(meter.town_id, [house], meterId=meter.id)


def build_reading_change(
    meter: Meter, reading: MeterReading, before: dict[str, object], after: dict[str, object]
) -> AuditChange:
    """`before` is empty for a new reading, and `after` for a deleted one."""

    def render_text() -> str:
        names = {
            "meter": get_meter_type_name(meter.utility),
            "month": format_period(reading.period),
        }
        if not before:
            return _("%(meter)s: a reading for %(month)s was added", **names)
        if not after:
            return _("%(meter)s: the reading for %(month)s was deleted", **names)
        return _("%(meter)s: the reading for %(month)s was corrected", **names)

    verb = "created" if not before else "corrected" if after else "deleted"
    return AuditChange(
        f"meter_reading.{verb}", render_text, meter.id, meter.house_id, before=before, after=after
    )


def get_audited_values(reading: MeterReading) -> dict[str, object]:
    return {
        "value": reading.value,
        "nightValue": reading.night_value,
        "consumption": reading.consumption,
        "nightConsumption": reading.night_consumption,
    }
