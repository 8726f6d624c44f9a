"""The management company's payment page. It takes no money and sends real signed webhooks."""

from enum import StrEnum
from uuid import UUID, uuid4

from flask import Blueprint, abort, redirect, render_template, request
from sqlalchemy import select
from werkzeug import Response

from dev.server.settings import get_dev_settings
from dev.server.stand_in_requests import read_fields
from dev.server.stand_ins import StandIn
from sadyba.core.db.database import db, get_one
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.text.formatting import format_money
from sadyba.features.ledger.models import Payment, PaymentMethod
from sadyba.features.payments.models import PaymentEventType
from sadyba.features.towns.models import House, Town
from sadyba.integrations.webhooks import send_webhook

RECENT_PAYMENT_COUNT = 3

blueprint = Blueprint("payment_page", __name__, url_prefix="/payment-page")


class Outcome(StrEnum):
    SUCCEED = "succeed"
    FAIL = "fail"
    REPEAT = "repeat"
    WRONG_AMOUNT = "wrong_amount"
    WRONG_CURRENCY = "wrong_currency"
    SILENT = "silent"


OUTCOME_LABELS = {
    Outcome.SUCCEED: "Pay",
    Outcome.FAIL: "Decline the card",
    Outcome.REPEAT: "Pay and repeat the callback",
    Outcome.WRONG_AMOUNT: "Pay another amount",
    Outcome.WRONG_CURRENCY: "Pay in another currency",
    Outcome.SILENT: "Stay silent",
}
OUTCOME_EVENTS = {
    Outcome.SUCCEED: [PaymentEventType.SUCCEEDED],
    Outcome.FAIL: [PaymentEventType.FAILED],
    Outcome.REPEAT: [PaymentEventType.SUCCEEDED] * 2 + [PaymentEventType.FAILED],
    Outcome.WRONG_AMOUNT: [PaymentEventType.SUCCEEDED],
    Outcome.WRONG_CURRENCY: [PaymentEventType.SUCCEEDED],
    Outcome.SILENT: [],
}


def load_payment(town_id: UUID, payment_id: UUID) -> Payment:
    return get_one(select(Payment).where(Payment.id == payment_id, Payment.town_id == town_id))


def report_outcome(payment: Payment) -> Outcome:
    """Send the webhooks of the request's `outcome`, a form field or a JSON property."""
    fields = read_fields()
    if fields.get("outcome") not in list(Outcome):
        abort(400)
    outcome = Outcome(fields["outcome"])
    secret = db.session.get_one(Town, payment.town_id).payments_webhook_secret
    commit_transaction()
    data = {
        "paymentId": str(payment.id),
        "transactionId": uuid4().hex[:12],
        "amount": payment.amount + 100 if outcome is Outcome.WRONG_AMOUNT else payment.amount,
        "currency": "USD" if outcome is Outcome.WRONG_CURRENCY else "UAH",
    }
    url = f"{get_dev_settings().api_url}/webhooks/payments/{payment.town_id}"
    for event_type in OUTCOME_EVENTS[outcome]:
        send_webhook(
            url, secret, webhook_id=str(uuid4()), event_type=event_type, data=data
        ).raise_for_status()
    return outcome


@blueprint.route("/<uuid:town_id>/<uuid:payment_id>", methods=["GET", "POST"])
def show_checkout(town_id: UUID, payment_id: UUID) -> str:
    payment = load_payment(town_id, payment_id)
    outcome = report_outcome(payment) if request.method == "POST" else None
    return render_template(
        "payment_checkout.html",
        amount=format_money(payment.amount),
        labels=OUTCOME_LABELS,
        outcome=outcome,
    )


@blueprint.post("/<uuid:town_id>/<uuid:payment_id>/callback")
def send_callback(town_id: UUID, payment_id: UUID) -> Response:
    report_outcome(load_payment(town_id, payment_id))
    return redirect("/")


def render_panel(town: Town) -> str:
    rows = db.session.execute(
        select(Payment, House.address)
        .join(House, House.id == Payment.house_id)
        .where(Payment.town_id == town.id, Payment.method == PaymentMethod.ONLINE)
        .order_by(Payment.created_at.desc())
        .limit(RECENT_PAYMENT_COUNT)
    )
    return render_template(
        "payment_page.html", rows=rows.all(), labels=OUTCOME_LABELS, format_money=format_money
    )


stand_in = StandIn(blueprint, render_panel, phone_endpoints=("payment_page.show_checkout",))
