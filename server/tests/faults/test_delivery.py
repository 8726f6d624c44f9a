"""The outside systems that the worker calls."""

from datetime import timedelta

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.integrations import mail
from tests.faults.panics import register_device
from tests.faults.proxy import PROXY_FAULTS, FaultProxy
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import list_pushes

pytestmark = pytest.mark.parametrize("start_fault", PROXY_FAULTS)


@pytest.fixture
def run_jobs_through_fault(start_fault, time_machine):
    """Return a function that runs the jobs once during the fault and twice after it."""
    time_machine.move_to(get_now(), tick=False)

    def run_jobs(proxy):
        start_fault(proxy)
        run_due_jobs()
        proxy.stop_service()
        proxy.resume_service()
        for _attempt in range(2):
            time_machine.shift(timedelta(minutes=1))
            run_due_jobs()

    return run_jobs


def test_sign_in_code_is_mailed_once_after_smtp_recovers(
    run_jobs_through_fault, mail_inbox, settings, anonymous, owner, monkeypatch
):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 2)
    with FaultProxy("127.0.0.1", settings.mail_port) as proxy:
        settings.mail_port = proxy.port
        anonymous.post("/auth/request", {"email": owner.user.email})
        run_jobs_through_fault(proxy)

    assert len(mail_inbox) == 1


def test_panic_is_pushed_once_after_the_gateway_recovers(
    run_jobs_through_fault, http_stub, stub_proxy, settings, owner, guard
):
    register_device(guard)
    settings.push_gateway_url = stub_proxy.url
    owner.post("/security/panic", {})

    run_jobs_through_fault(stub_proxy)

    assert len(list_pushes(http_stub)) == 1


def test_panic_is_forwarded_once_after_the_security_company_recovers(
    run_jobs_through_fault, http_stub, stub_proxy, town, owner
):
    town.security_company_url = stub_proxy.url
    db.session.commit()
    panic_id = owner.post("/security/panic", {}).json["id"]

    run_jobs_through_fault(stub_proxy)

    assert [request.json["data"]["eventId"] for request in http_stub.requests] == [panic_id]
