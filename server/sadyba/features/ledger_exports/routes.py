from flask import Response

from sadyba.core.access import OFFICE, Actor
from sadyba.core.http.router import Router
from sadyba.features.ledger_exports import sheets
from sadyba.features.ledger_exports.schemas import MonthExportQuery
from sadyba.spreadsheets.workbooks import build_workbook, send_workbook

routes = Router("ledger_exports")


@routes.get("/exports/balances", access=OFFICE)
def export_balances(actor: Actor) -> Response:
    """Today's balance and debt of every account, as XLSX."""
    content = build_workbook(str(actor.today), sheets.list_balance_rows(actor))
    return send_workbook(content, f"balances-{actor.today}.xlsx")


@routes.get("/exports/payments", access=OFFICE)
def export_payments(actor: Actor, query: MonthExportQuery) -> Response:
    """The payments of a month, as XLSX."""
    content = build_workbook(query.period, sheets.list_payment_rows(actor, query.period))
    return send_workbook(content, f"payments-{query.period}.xlsx")


@routes.get("/exports/turnover", access=OFFICE)
def export_turnover(actor: Actor, query: MonthExportQuery) -> Response:
    """A month's turnover as XLSX, with a row for each account and a column for each service."""
    content = build_workbook(query.period, sheets.list_turnover_rows(actor, query.period))
    return send_workbook(content, f"turnover-{query.period}.xlsx")
