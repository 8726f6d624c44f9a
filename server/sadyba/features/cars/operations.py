"""Registers and removes the households' own cars, and logs them at the gate."""

from collections.abc import Iterable
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, select, update

from sadyba.core.access import Actor, Role
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.change_tracking import CURRENT_TRANSACTION_ID
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.time.clock import get_now
from sadyba.features.cars.models import Car
from sadyba.features.cars.queries import IS_REGISTERED, build_car_scope
from sadyba.features.cars.schemas import CarCreate, CarEntryCreate, CarFields
from sadyba.features.passes.entries import (
    add_entry,
    claim_gate_record,
    compute_record_time,
    erase_entry_guests,
)
from sadyba.features.passes.models import EntryReason, PassEntry
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_active_house

MAX_HOUSE_CARS = 20


def load_car(actor: Actor, car_id: UUID) -> Car:
    return load_record(Car, Car.id == car_id, build_car_scope(actor))


def publish_car_changes(cars: Iterable[Car]) -> None:
    rooms = set()
    for car in cars:
        rooms.add(get_household_room(car.household_id))
        rooms.update(get_role_room(car.town_id, role) for role in (Role.GUARD, Role.MANAGER))
    publish_event("car:changed", rooms)


def build_car(house: House, fields: CarFields) -> Car:
    return Car(
        town_id=house.town_id,
        house_id=house.id,
        household_id=house.household_id,
        plate=fields.plate,
        description=fields.description,
    )


def check_new_car(car: Car) -> None:
    statement = select(Car.normalized_plate).where(Car.household_id == car.household_id)
    plates = db.session.scalars(statement.where(IS_REGISTERED)).all()
    if car.normalized_plate in plates:
        message = _("This car is already registered.")
        raise ConflictError("car_exists", message, {"plate": message})
    if len(plates) >= MAX_HOUSE_CARS:
        message = _("A house can have up to %(count)s cars.", count=MAX_HOUSE_CARS)
        raise ConflictError("car_limit", message)


def create_car(actor: Actor, fields: CarCreate) -> UUID:
    claim = claim_record_id(Car, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    house_id = fields.house_id or actor.house_id
    if house_id is None:
        raise InvalidFieldError("houseId", _("Fill in this field."))
    house = load_active_house(actor, house_id, lock=True)
    car = build_car(house, fields)
    car.id = claim.record_id
    car.member_id = None if actor.is_manager else actor.id
    check_new_car(car)
    db.session.add(car)
    if actor.is_manager:
        change = AuditChange(
            "car.created",
            lambda: _("A car was registered for house %(number)s", number=house.address),
            car.id,
            house.id,
        )
        record_change(actor, change)
    publish_car_changes([car])
    return car.id


def remove_cars(condition: ColumnElement[bool]) -> list[Car]:
    statement = update(Car).where(condition, IS_REGISTERED).values(removed_at=get_now())
    cars = list(db.session.scalars(statement.returning(Car)))
    publish_car_changes(cars)
    return cars


def remove_car(actor: Actor, car_id: UUID) -> None:
    car = load_car(actor, car_id)
    if remove_cars(Car.id == car.id) and actor.is_manager:
        address = db.session.get_one(House, car.house_id).address
        change = AuditChange(
            "car.removed",
            lambda: _("A car of house %(number)s was removed", number=address),
            car.id,
            car.house_id,
        )
        record_change(actor, change)


def create_car_entry(actor: Actor, car_id: UUID, fields: CarEntryCreate) -> UUID:
    """Log a resident's car. Nobody is notified, and nothing but the car's removal refuses it."""
    car = load_car(actor, car_id)
    claim = claim_gate_record(PassEntry, actor, fields)
    if claim.is_retry:
        return claim.record_id
    if car.removed_at and not fields.is_offline:
        raise ConflictError("car_removed", _("This car is no longer registered."))
    instant = compute_record_time(fields, fields.entered_at)
    entry = PassEntry(
        id=claim.record_id,
        town_id=car.town_id,
        house_id=car.house_id,
        household_id=car.household_id,
        reason=EntryReason.RESIDENT,
        car_id=car.id,
        guard_id=claim.guard_id,
        guest_name=car.description or "",
        plate=car.plate,
        entered_at=instant,
        exited_at=instant if fields.is_exit else None,
        is_exit_only=fields.is_exit,
        is_offline=fields.is_offline,
    )
    return add_entry(entry)


def mark_house_cars_changed(house_ids: list[UUID]) -> None:
    """Include the cars in the next sync, because each has its house's address."""
    statement = update(Car).where(Car.house_id.in_(house_ids), IS_REGISTERED)
    db.session.execute(statement.values(transaction_id=CURRENT_TRANSACTION_ID))


def remove_house_cars(house: House) -> None:
    remove_cars(Car.house_id == house.id)


def end_member_cars(user_ids: list[UUID]) -> None:
    remove_cars(Car.member_id.in_(user_ids))


def erase_member_cars(user_id: UUID) -> None:
    is_own = Car.member_id == user_id
    erase_entry_guests(PassEntry.car_id.in_(select(Car.id).where(is_own)))
    statement = update(Car).where(is_own).values(plate="", normalized_plate="", description=None)
    db.session.execute(statement)
