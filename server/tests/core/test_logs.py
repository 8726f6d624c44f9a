import errno
import gzip

import httpx
import pytest
import sentry_sdk
from psycopg.errors import DeadlockDetected
from sqlalchemy.exc import OperationalError

from sadyba.core.logs import init_error_reports, log_exception
from tests.features.alarms.factories import send_hub_report


def log_failure(error):
    try:
        raise RuntimeError(str(error)) from error
    except RuntimeError as wrapper:
        log_exception("Example", wrapper)


def raise_deadlock(*_arguments, **_options):
    raise OperationalError(None, None, DeadlockDetected()) from DeadlockDetected()


def test_log_gives_the_errno_of_a_cause_without_its_text(caplog, owner):
    log_failure(OSError(errno.ENOSPC, owner.user.email))

    assert f"errno={errno.ENOSPC}" in caplog.text
    assert owner.user.email not in caplog.text


def test_log_gives_the_http_status(caplog):
    request = httpx.Request("POST", "https://gateway.sadyba.test")

    log_failure(httpx.HTTPStatusError("", request=request, response=httpx.Response(401)))

    assert "http_status=401" in caplog.text


def test_deadlock_is_logged_and_returns_409(owner, monkeypatch, caplog):
    monkeypatch.setattr("sadyba.features.towns.queries.get_town", raise_deadlock)

    assert owner.get("/town").status_code == 409
    assert "DeadlockDetected sqlstate=40P01" in caplog.text


def test_deadlock_in_a_webhook_returns_503(house, monkeypatch):
    monkeypatch.setattr("sadyba.features.alarms.hub_reports.acquire_lock", raise_deadlock)
    house.alarm_hub_id = "hub-12"

    assert send_hub_report(house, "alarm").status_code == 503


@pytest.fixture
def sentry_stub(http_stub):
    init_error_reports(f"http://key@127.0.0.1:{http_stub.server.port}/1")
    yield http_stub
    sentry_sdk.get_client().close()
    sentry_sdk.get_global_scope().set_client(None)


def test_error_report_holds_the_codes_and_no_user_text(sentry_stub, owner):
    log_failure(OSError(errno.ENOSPC, owner.user.email))
    sentry_sdk.flush(timeout=30)

    [request] = sentry_stub.requests
    report = gzip.decompress(request.data).decode()
    assert f"errno={errno.ENOSPC}" in report
    assert owner.user.email not in report
