from sqlalchemy import ColumnElement, select

from sadyba.core.db.queries import ACTOR_TOWN_ID, build_capped_count
from sadyba.features.moderation.models import Report, ReportStatus

MAX_OPEN_REPORT_COUNT = 100


def select_open_report_count() -> ColumnElement[int]:
    """Count the reports that await a manager, up to MAX_OPEN_REPORT_COUNT."""
    open_reports = (
        select(Report.id)
        .where(Report.town_id == ACTOR_TOWN_ID, Report.status == ReportStatus.OPEN)
        .order_by(Report.created_at)
    )
    return build_capped_count(open_reports, MAX_OPEN_REPORT_COUNT)
