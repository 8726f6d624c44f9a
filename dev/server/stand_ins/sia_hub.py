"""The fake hub's DC-09 mode: it sends real frames to `flask sia listen`."""

from itertools import cycle
from uuid import UUID

from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue
from sqlalchemy import Select, select

from dev.server.stand_in_requests import build_control_response, read_fields
from dev.server.stand_ins import StandIn
from sadyba.config import get_settings
from sadyba.core.db.database import db
from sadyba.features.alarms.models import SiaAccount
from sadyba.features.towns.models import House, Town
from sadyba.integrations.dc09.frames import Token
from sadyba.integrations.dc09.station import Station, StationRefusedError, send_message

CODE_LABELS = {
    "NULL": "Link test",
    "CL": "Arm",
    "NL": "Night",
    "OP": "Disarm",
    "BA": "Burglary",
    "FA": "Fire",
    "GA": "Gas",
    "WA": "Leak",
    "MA": "Medical",
    "PA": "Panic",
    "HA": "Duress",
    "TA": "Tamper",
}

blueprint = Blueprint("sia_hub", __name__, url_prefix="/sia-hub/<uuid:town_id>")
sequences = cycle(range(1, 10_000))


def select_houses(town_id: UUID) -> Select[House]:
    return select(House).join(SiaAccount).where(House.town_id == town_id).order_by(House.sort_key)


@blueprint.post("/frames")
def send_frame(town_id: UUID) -> ResponseReturnValue:
    """Takes `houseNumber`, `code` (a SIA code, or `NULL`) and optionally `zone`."""
    fields = read_fields()
    house = db.first_or_404(select_houses(town_id).where(House.number == fields["houseNumber"]))
    account = db.session.get_one(SiaAccount, house.id)
    db.session.commit()
    station = Station(
        "127.0.0.1", get_settings().sia_public_port, account.number, account.key.encode()
    )
    try:
        if fields["code"] == Token.LINK_TEST:
            send_message(station, next(sequences), "", Token.LINK_TEST)
        else:
            send_message(station, next(sequences), f"Nri1/{fields['code']}{fields.get('zone', 1)}")
    except StationRefusedError as error:
        return str(error), 502
    return build_control_response()


def render_panel(town: Town) -> str:
    houses = db.session.scalars(select_houses(town.id)).all()
    return render_template("sia_hub.html", town=town, houses=houses, code_labels=CODE_LABELS)


stand_in = StandIn(blueprint, render_panel)
