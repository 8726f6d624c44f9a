from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import select_count
from sadyba.features.moderation.models import Report, ReportStatus


def select_open_report_count(actor: Actor) -> ColumnElement[int]:
    return select_count(Report.town_id == actor.town_id, Report.status == ReportStatus.OPEN)
