"""The routes without a session: health, public pages, sign-in, streams and webhooks."""

import json
from contextvars import Context
from functools import partial
from uuid import uuid4

import pytest
import schemathesis

from sadyba.core.db.database import db
from sadyba.core.messaging.heartbeats import BEAT_SOURCE, record_heartbeat
from sadyba.core.messaging.jobs import JobQueue
from sadyba.core.schemas import Schema
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.invites import create_manager_invite
from sadyba.features.alarms.schemas import HubEventType, HubReport
from sadyba.features.payments.schemas import PaymentEvent
from tests.contract.generation import SCHEMA, check_response, run_cases, send_generated_bodies
from tests.features.accounts.factories import build_verification
from tests.features.bills.factories import BillFactory, enable_payments, start_payment
from tests.features.cameras.factories import CameraFactory
from tests.support.routes import CASES, OPENAPI_FILE, ROUTES
from tests.support.webhooks import post_signed_body

STREAM_EXAMPLE_COUNT = 30


class HubEvent(Schema):
    type: HubEventType
    data: HubReport


def generate_email():
    return f"{uuid4().hex}@sadyba.test"


def post_body(client, path, body):
    return client.post(path, data=body, content_type="application/json")


def load_webhook_operation(operation_id, body_model):
    """Add `body_model` as the request body, which the OpenAPI file omits for a webhook."""
    document = json.loads(OPENAPI_FILE.read_bytes())
    body_schema = body_model.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"].update(body_schema.pop("$defs"))
    _method, path = ROUTES[operation_id]
    document["paths"][path]["post"]["requestBody"] = {
        "required": True,
        "content": {"application/json": {"schema": body_schema}},
    }
    return schemathesis.openapi.from_dict(document).find_operation_by_id(operation_id)


def test_every_anonymous_route_is_covered_here():
    assert set(ROUTES) - {case.operation_id for case in CASES} == {
        "getHealth",
        "getJobHealth",
        "requestSignInCode",
        "verifySignInCode",
        "getPrivacyNotice",
        "getPrivacyPage",
        "getAccountDeletionPage",
        "getJoinPage",
        "getPageAsset",
        "getAppleAssociation",
        "getAndroidAssociation",
        "getStreamFile",
        "receiveHubWebhook",
        "receivePaymentWebhook",
    }


def test_health_conforms(anonymous):
    check_response(SCHEMA.find_operation_by_id("getHealth").Case(), anonymous.get("/health"))


@pytest.mark.parametrize(
    ("operation_id", "path_parameters"),
    [
        ("getPrivacyNotice", {}),
        ("getPrivacyPage", {}),
        ("getAccountDeletionPage", {}),
        ("getJoinPage", {"code": "K7MQ2XHD"}),
        ("getPageAsset", {"name": "pages.css"}),
        ("getAppleAssociation", {}),
        ("getAndroidAssociation", {}),
    ],
)
def test_public_page_conforms(anonymous, operation_id, path_parameters):
    case = SCHEMA.find_operation_by_id(operation_id).Case(path_parameters=path_parameters)

    check_response(case, anonymous.get(case.formatted_path))


def test_job_health_conforms(anonymous):
    for source in (BEAT_SOURCE, *JobQueue):
        record_heartbeat(source)

    case = SCHEMA.find_operation_by_id("getJobHealth").Case()
    check_response(case, anonymous.get("/health/jobs"))


def test_code_request_conforms(anonymous):
    statuses = send_generated_bodies(
        SCHEMA.find_operation_by_id("requestSignInCode"),
        partial(post_body, anonymous, "/auth/request"),
        lambda: {"email": generate_email()},
    )

    assert statuses >= {200, 422}


def test_code_verification_conforms(anonymous, town):
    statuses = send_generated_bodies(
        SCHEMA.find_operation_by_id("verifySignInCode"),
        partial(post_body, anonymous, "/auth/verify"),
        lambda: build_verification(generate_email(), create_manager_invite(town.id).code),
    )

    assert statuses >= {200, 422}


@pytest.mark.parametrize("is_token_valid", [True, False])
def test_stream_file_conforms(app, town, owner, is_token_valid):
    stream_url = owner.get(f"/cameras/{CameraFactory(town=town).id}").json["streamRef"]
    fixed_parameters = {"token": stream_url.split("/")[-2]} if is_token_valid else {}

    run_cases(
        SCHEMA.find_operation_by_id("getStreamFile"),
        lambda case: check_response(case, Context().run(case.call, app=app)),
        STREAM_EXAMPLE_COUNT,
        path_parameters=fixed_parameters,
    )


def test_signed_hub_webhook_conforms(town, house):
    house.alarm_hub_id = "hub-12"
    db.session.commit()

    def build_report():
        data = {"hubId": "hub-12", "occurredAt": get_now().isoformat(), "mode": "armed"}
        return {"type": "hub.mode_changed", "data": data}

    statuses = send_generated_bodies(
        load_webhook_operation("receiveHubWebhook", HubEvent),
        partial(post_signed_body, f"/webhooks/hubs/{town.id}", town.hubs_webhook_secret),
        build_report,
        path_parameters={"town_id": str(town.id)},
    )

    assert statuses == {200, 422}


def test_signed_payment_webhook_conforms(town, house, owner):
    enable_payments(town)
    payment = start_payment(owner, BillFactory(house=house)).json

    def build_success():
        data = {"paymentId": payment["id"], "amount": payment["amount"], "currency": "UAH"}
        return {"type": "payment.succeeded", "data": {**data, "transactionId": uuid4().hex}}

    statuses = send_generated_bodies(
        load_webhook_operation("receivePaymentWebhook", PaymentEvent),
        partial(post_signed_body, f"/webhooks/payments/{town.id}", town.payments_webhook_secret),
        build_success,
        path_parameters={"town_id": str(town.id)},
    )

    assert statuses == {200, 422}
