"""The month's figures as an XLSX workbook."""

from decimal import Decimal

from flask import Response
from flask_babel import gettext as _

from sadyba.features.service_requests.models import RequestCategory
from sadyba.features.service_requests.report import RequestFigures, RequestReportResponse
from sadyba.spreadsheets.workbooks import ExportCell, build_workbook, send_workbook


def get_category_names() -> dict[RequestCategory, str]:
    return {
        RequestCategory.PLUMBING: _("Water and drains"),
        RequestCategory.ELECTRICAL: _("Power and lighting"),
        RequestCategory.ROADS: _("Roads"),
        RequestCategory.LANDSCAPING: _("Grounds and greenery"),
        RequestCategory.SECURITY: _("Safety and security"),
        RequestCategory.COMPLAINT: _("Complaints"),
        RequestCategory.OTHER: _("Other requests"),
    }


def round_to_tenths(value: float | None) -> Decimal | None:
    return None if value is None else Decimal(f"{value:.1f}")


def build_row(group: str, name: str, figures: RequestFigures) -> list[ExportCell]:
    return [
        group,
        name,
        figures.received_count,
        figures.resolved_count,
        figures.on_time_count,
        figures.late_count,
        round_to_tenths(figures.median_resolution_hours),
        round_to_tenths(figures.average_rating),
        figures.rating_count,
    ]


def export_report(report: RequestReportResponse) -> Response:
    header: list[ExportCell] = [
        _("Grouped by"),
        _("Group"),
        _("Requests received"),
        _("Requests resolved"),
        _("Resolved on time"),
        _("Past the deadline"),
        _("Median hours to resolve"),
        _("Average rating"),
        _("Ratings"),
    ]
    category_names = get_category_names()
    rows = [
        header,
        build_row(_("Whole month"), report.period, report.total),
        *(
            build_row(_("Request category"), category_names[row.category], row)
            for row in report.categories
        ),
        *(
            build_row(_("Assignee"), row.assignee_name or _("Unassigned"), row)
            for row in report.assignees
        ),
    ]
    return send_workbook(build_workbook(report.period, rows), f"requests-{report.period}.xlsx")
