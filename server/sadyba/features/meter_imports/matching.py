"""Finds the meters that an entry may mean."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.text.normalization import normalize_search_text
from sadyba.features.meter_imports.rows import MeterEntry, normalize_serial_number
from sadyba.features.meters.models import Meter


def load_house_meters(town_id: UUID) -> defaultdict[UUID, list[Meter]]:
    meters: defaultdict[UUID, list[Meter]] = defaultdict(list)
    for meter in db.session.scalars(select(Meter).where(Meter.town_id == town_id)):
        meters[meter.house_id].append(meter)
    return meters


def find_meters(entry: MeterEntry, house_meters: list[Meter]) -> list[Meter]:
    """A serial number or a name picks its meter, or else one that has none recorded."""
    meters = [meter for meter in house_meters if entry.utility in (None, meter.utility)]
    if serial_number := normalize_serial_number(entry.serial_number):
        same = [
            item for item in meters if normalize_serial_number(item.serial_number) == serial_number
        ]
        if len(same) == 1:
            return same
        meters = same or [meter for meter in meters if not meter.serial_number]
    if name := normalize_search_text(entry.name):
        same = [meter for meter in meters if normalize_search_text(meter.name or "") == name]
        meters = same or [meter for meter in meters if not meter.name]
    return [meter for meter in meters if meter.active] or meters
