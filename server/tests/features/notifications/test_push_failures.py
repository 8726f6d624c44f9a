from datetime import timedelta

import pytest
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import Job
from tests.features.notifications.factories import register_token, send_notification
from tests.support.client import sign_in
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import build_json_response, list_pushes

INVALID_TOKEN_ERRORS = [
    "BadDeviceToken",
    "Unregistered",
    "Requested entity was not found.",
    "The registration token is not a valid FCM registration token",
]
TRANSIENT_ERRORS = [
    'Post "https://api.push.apple.com/3/device/failing-phone": unexpected EOF',
    "ServiceUnavailable",
    "TooManyRequests",
    "ExpiredProviderToken",
    "max capacity reached",
]
PERMANENT_ERRORS = ["TopicDisallowed", "MissingTopic", "DeviceTokenNotForTopic", "A new reason"]


@pytest.fixture
def fail_push(owner, push_gateway):
    """Return a function that pushes to two phones, of which the first fails once with `error`."""
    register_token(owner, "failing-phone")
    register_token(sign_in(owner.user), "working-phone")

    def push_with_error(error):
        def answer_request(request):
            logs = [
                # Gorush masks the token by default.
                {"notif_id": push["notif_id"], "token": "*****", "error": error}
                for push in request.json["notifications"]
                if push["tokens"] == ["failing-phone"] and len(push_gateway.requests) == 1
            ]
            return build_json_response({"logs": logs})

        push_gateway.handler = answer_request
        send_notification(owner.user)
        run_due_jobs()

    return push_with_error


def has_token(client):
    return client.get("/me/push-status").json["hasToken"]


@pytest.mark.parametrize("error", INVALID_TOKEN_ERRORS)
def test_invalid_token_is_deleted(fail_push, owner, error):
    fail_push(error)

    assert not has_token(owner)


@pytest.mark.parametrize("error", TRANSIENT_ERRORS + PERMANENT_ERRORS)
def test_other_errors_keep_the_token(fail_push, owner, error):
    fail_push(error)

    assert has_token(owner)


@pytest.mark.parametrize("error", TRANSIENT_ERRORS)
def test_transient_error_is_retried_for_that_phone_only(
    fail_push, push_gateway, time_machine, error
):
    fail_push(error)

    time_machine.move_to(db.session.scalar(select(Job.run_at)) + timedelta(seconds=1))
    run_due_jobs()

    assert [push["tokens"] for push in list_pushes(push_gateway)[2:]] == [["failing-phone"]]


@pytest.mark.parametrize("error", PERMANENT_ERRORS)
def test_permanent_error_is_logged_and_fails_the_job(fail_push, caplog, error):
    fail_push(error)

    assert error in caplog.text
    assert db.session.scalar(select(Job.failed_at)) is not None


def test_logged_error_holds_no_token(fail_push, caplog):
    fail_push(TRANSIENT_ERRORS[0])

    assert "unexpected EOF" in caplog.text
    assert "failing-phone" not in caplog.text


def test_platform_that_the_gateway_drops_is_logged(owner, push_gateway, caplog):
    register_token(owner, platform="ios")
    push_gateway.handler = lambda _request: build_json_response({"counts": 0, "logs": []})

    send_notification(owner.user)
    run_due_jobs()

    assert "ios.enabled" in caplog.text
