"""The figures of the requests that were received in one month."""

from datetime import date, timedelta
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Date, Float, cast, extract, func, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import AnySelect, fetch_rows, require_row
from sadyba.core.schemas import Schema
from sadyba.core.time.clock import get_day_start
from sadyba.core.time.months import Period, get_current_period, shift_period
from sadyba.features.service_requests.models import RequestCategory, ServiceRequest
from sadyba.features.service_requests.queries import IS_OWN_JOB, Assignee, Job, match_overdue


class RequestReportQuery(Schema):
    period: Period | None = None


class RequestFigures(Schema):
    received_count: int
    resolved_count: int
    on_time_count: int
    late_count: Annotated[int, Field(description="Resolved after the deadline, or open past it.")]
    median_resolution_hours: float | None
    average_rating: float | None
    rating_count: int


class CategoryFigures(RequestFigures):
    category: RequestCategory


class AssigneeFigures(RequestFigures):
    assignee_id: UUID | None
    assignee_name: str | None


class DayFigures(Schema):
    day: date
    received_count: int = 0
    late_count: int = 0


class RequestReportResponse(Schema):
    period: str
    total: RequestFigures
    days: list[DayFigures]
    categories: list[CategoryFigures]
    assignees: list[AssigneeFigures]


def get_first_day(period: str) -> date:
    return date.fromisoformat(f"{period}-01")


def list_days(period: str) -> list[date]:
    first_day = get_first_day(period)
    day_count = (get_first_day(shift_period(period, 1)) - first_day).days
    return [first_day + timedelta(days=index) for index in range(day_count)]


def select_figures(actor: Actor, period: str) -> AnySelect:
    hours = extract("epoch", ServiceRequest.resolved_at - ServiceRequest.created_at) / 3600
    start = get_day_start(get_first_day(period), actor.timezone)
    end = get_day_start(get_first_day(shift_period(period, 1)), actor.timezone)
    return (
        select(
            func.count().label("received_count"),
            func.count(ServiceRequest.resolved_at).label("resolved_count"),
            func.count().filter(ServiceRequest.resolved_at <= Job.due_at).label("on_time_count"),
            func.count()
            .filter((ServiceRequest.resolved_at > Job.due_at) | match_overdue())
            .label("late_count"),
            func.percentile_cont(0.5)
            .within_group(cast(hours, Float))
            .label("median_resolution_hours"),
            func.avg(ServiceRequest.rating_score).label("average_rating"),
            func.count(ServiceRequest.rating_score).label("rating_count"),
        )
        .join_from(ServiceRequest, Job, IS_OWN_JOB)
        .where(ServiceRequest.town_id == actor.town_id)
        .where(ServiceRequest.created_at >= start, ServiceRequest.created_at < end)
    )


def fetch_day_figures(actor: Actor, figures: AnySelect, period: str) -> list[dict[str, Any]]:
    day = cast(func.timezone(actor.town_timezone, ServiceRequest.created_at), Date).label("day")
    rows = {row["day"]: row for row in fetch_rows(figures.add_columns(day).group_by(day))}
    return [rows.get(day, {"day": day}) for day in list_days(period)]


def get_report(actor: Actor, query: RequestReportQuery) -> RequestReportResponse:
    period = query.period or get_current_period(actor.timezone)
    figures = select_figures(actor, period)
    ranked_figures = figures.order_by(func.count().desc())
    categories = (
        ranked_figures.add_columns(ServiceRequest.category)
        .group_by(ServiceRequest.category)
        .order_by(ServiceRequest.category)
    )
    assignees = (
        ranked_figures.add_columns(
            Assignee.id.label("assignee_id"),
            Assignee.display_name.label("assignee_name"),
        )
        .outerjoin(Assignee, Assignee.id == Job.assignee_id)
        .group_by(Assignee.id)
        .order_by(Assignee.id)
    )
    return RequestReportResponse.model_validate(
        {
            "period": period,
            "total": require_row(figures),
            "days": fetch_day_figures(actor, figures, period),
            "categories": fetch_rows(categories),
            "assignees": fetch_rows(assignees),
        }
    )
