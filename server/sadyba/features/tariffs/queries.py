from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, case, exists, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, build_json_array, fetch_one
from sadyba.core.time.months import get_period
from sadyba.features.tariffs.models import Tariff
from sadyba.features.tariffs.schemas import TariffResponse, TariffStatus
from sadyba.features.towns.models import House

LaterTariff = aliased(Tariff)


def select_tariffs(actor: Actor) -> AnySelect:
    period = get_period(actor.today)
    is_superseded = exists().where(
        LaterTariff.town_id == Tariff.town_id,
        LaterTariff.utility == Tariff.utility,
        LaterTariff.label_key == Tariff.label_key,
        LaterTariff.valid_from > Tariff.valid_from,
        LaterTariff.valid_from <= period,
    )
    status = case(
        (Tariff.valid_from > period, TariffStatus.UPCOMING.value),
        (is_superseded, TariffStatus.SUPERSEDED.value),
        else_=TariffStatus.CURRENT.value,
    )
    exempt_houses = (
        select(House.id, House.address)
        .where(House.id == any_(Tariff.exempt_house_ids))
        .order_by(House.sort_key)
        .correlate(Tariff)
    )
    if not actor.is_office:
        exempt_houses = exempt_houses.where(House.id == actor.house_id)
    return select(
        Tariff.id,
        Tariff.utility,
        Tariff.label,
        Tariff.basis,
        Tariff.rate,
        Tariff.night_rate,
        Tariff.valid_from,
        status.label("status"),
        build_json_array(exempt_houses).label("exempt_houses"),
    ).where(Tariff.town_id == actor.town_id)


def list_tariffs(actor: Actor, query: PageQuery) -> Page[TariffResponse]:
    sort_keys: SortKeys = [Tariff.valid_from, Tariff.created_at, Tariff.id]
    return fetch_page(Page[TariffResponse], select_tariffs(actor), sort_keys, query)


def get_tariff(actor: Actor, tariff_id: UUID) -> TariffResponse:
    return fetch_one(TariffResponse, select_tariffs(actor).where(Tariff.id == tariff_id))


def load_tariffs(town_id: UUID, period: str) -> Sequence[Tariff]:
    """Return the tariffs that started in `period` or earlier, oldest first."""
    statement = select(Tariff).where(Tariff.town_id == town_id, Tariff.valid_from <= period)
    return db.session.scalars(statement.order_by(Tariff.valid_from, Tariff.created_at)).all()


def list_effective_tariffs(tariffs: Sequence[Tariff]) -> list[Tariff]:
    """Keep the latest tariff of each service from the result of `load_tariffs`."""
    return list({(tariff.utility, tariff.label_key): tariff for tariff in tariffs}.values())
