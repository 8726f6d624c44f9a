from datetime import timedelta

import pytest

from sadyba.core.clock import get_now
from sadyba.integrations import mail
from tests.faults.panics import count_pushes, register_device
from tests.faults.proxy import FAULTS, FaultProxy
from tests.support.recorders import run_due_jobs

pytestmark = pytest.mark.parametrize("start_fault", FAULTS)


@pytest.fixture(autouse=True)
def shorten_timeouts(monkeypatch, time_machine):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 2)
    time_machine.move_to(get_now(), tick=False)


def run_jobs_through_fault(proxy, start_fault, time_machine):
    start_fault(proxy)
    run_due_jobs()
    proxy.stop_service()
    proxy.resume_service()
    time_machine.shift(timedelta(seconds=5))
    run_due_jobs()


def test_sign_in_code_is_mailed_once_after_smtp_recovers(
    start_fault, mail_inbox, settings, anonymous, owner, time_machine
):
    with FaultProxy("127.0.0.1", settings.mail_port) as proxy:
        settings.mail_port = proxy.port
        anonymous.post("/auth/request", {"email": owner.user.email})

        run_jobs_through_fault(proxy, start_fault, time_machine)

    assert len(mail_inbox) == 1


def test_panic_is_pushed_once_after_the_gateway_recovers(
    start_fault, push_gateway, settings, owner, guard, time_machine
):
    register_device(guard)
    with FaultProxy("127.0.0.1", push_gateway.server.port) as proxy:
        settings.push_gateway_url = f"http://127.0.0.1:{proxy.port}"
        owner.post("/security/panic", {})

        run_jobs_through_fault(proxy, start_fault, time_machine)

    assert count_pushes(push_gateway) == 1
