"""A security company's dispatch endpoint, which can be switched to failing."""

from collections import defaultdict
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue

from dev.server.stand_in_requests import build_control_response, load_town, read_fields, verify_call
from dev.server.stand_ins import StandIn
from sadyba.features.towns.models import Town


class CompanyBehaviour(StrEnum):
    ACCEPTING = "accepting"
    FAILING = "failing"


@dataclass
class FakeSecurityCompany:
    behaviour: CompanyBehaviour = CompanyBehaviour.ACCEPTING
    reports_by_webhook_id: dict[str, dict[str, Any]] = field(default_factory=dict)


blueprint = Blueprint("security_company", __name__, url_prefix="/security-company")
companies: defaultdict[UUID, FakeSecurityCompany] = defaultdict(FakeSecurityCompany)


@blueprint.post("/<uuid:town_id>")
def accept_report(town_id: UUID) -> ResponseReturnValue:
    verify_call(load_town(town_id).security_company_webhook_secret)
    company = companies[town_id]
    if company.behaviour is CompanyBehaviour.FAILING:
        return "", 503
    company.reports_by_webhook_id[request.headers["webhook-id"]] = request.get_json()
    return "", 202


@blueprint.get("/<uuid:town_id>/reports")
def list_reports(town_id: UUID) -> list[dict[str, Any]]:
    """Return the accepted reports, newest first."""
    return list(companies[town_id].reports_by_webhook_id.values())[::-1]


@blueprint.post("/<uuid:town_id>/behaviour")
def set_behaviour(town_id: UUID) -> ResponseReturnValue:
    companies[town_id].behaviour = CompanyBehaviour(read_fields()["behaviour"])
    return build_control_response()


def render_panel(town: Town) -> str:
    return render_template(
        "security_company.html",
        town=town,
        company=companies[town.id],
        behaviours=list(CompanyBehaviour),
        reports=list_reports(town.id)[:5],
    )


stand_in = StandIn(blueprint, render_panel)
