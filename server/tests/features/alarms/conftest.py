from threading import Event

import pytest

from sadyba.core.db.database import db
from sadyba.integrations import hub_gateway
from tests.features.alarms.factories import confirm_command


@pytest.fixture
def house(community):
    community.house.alarm_hub_id = "hub-12"
    db.session.commit()
    return community.house


@pytest.fixture
def hub(town, house, http_stub):
    town.hub_gateway_url = http_stub.url
    db.session.commit()
    http_stub.handler = confirm_command
    return http_stub


@pytest.fixture
def silent_hub(hub, monkeypatch):
    monkeypatch.setattr(hub_gateway, "HUB_TIMEOUT_SECONDS", 0.2)
    test_finished = Event()

    def withhold_response(request):
        test_finished.wait()
        return confirm_command(request)

    hub.handler = withhold_response
    yield hub
    test_finished.set()


@pytest.fixture
def security_company(town, http_stub):
    town.security_company_url = http_stub.url
    db.session.commit()
    return http_stub
