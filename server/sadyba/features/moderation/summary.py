from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import select_count
from sadyba.features.moderation.models import Report, ReportStatus
from sadyba.features.moderation.queries import build_report_scope


def select_open_report_count(actor: Actor) -> ColumnElement[int]:
    return select_count(build_report_scope(actor), Report.status == ReportStatus.OPEN)
