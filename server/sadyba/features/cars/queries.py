from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from sadyba.core.access import GUARDS, MANAGERS, Actor
from sadyba.core.db.queries import AnySelect, build_household_scope, fetch_one
from sadyba.core.db.sync_pages import fetch_sync_page
from sadyba.features.cars.models import Car
from sadyba.features.cars.schemas import CarListQuery, CarPage, CarResponse
from sadyba.features.passes.queries import match_house_address, match_plate
from sadyba.features.towns.models import House

IS_REGISTERED = Car.removed_at.is_(None)


def build_car_scope(actor: Actor) -> ColumnElement[bool]:
    return build_household_scope(Car, actor, GUARDS | MANAGERS)


def select_cars(actor: Actor) -> AnySelect:
    return (
        select(
            Car.id,
            Car.house_id,
            House.address.label("house_number"),
            Car.plate,
            Car.description,
            (~IS_REGISTERED).label("is_removed"),
            Car.created_at,
        )
        .join_from(Car, House)
        .where(build_car_scope(actor))
    )


def list_cars(actor: Actor, query: CarListQuery) -> CarPage:
    statement = select_cars(actor)
    if query.search:
        is_plate = match_plate(Car.normalized_plate, query.search)
        is_house = match_house_address(actor, Car.house_id, query.search)
        statement = statement.where(or_(is_plate, is_house))
    return fetch_sync_page(
        CarPage,
        statement,
        [Car.created_at, Car.id],
        query,
        is_listed=IS_REGISTERED,
        transaction_id=Car.transaction_id,
    )


def get_car(actor: Actor, car_id: UUID) -> CarResponse:
    return fetch_one(CarResponse, select_cars(actor).where(Car.id == car_id))
