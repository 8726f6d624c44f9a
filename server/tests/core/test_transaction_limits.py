from unittest.mock import Mock
from uuid import uuid4

import pytest
from flask import current_app

from sadyba.core.http.transaction_limits import SEMAPHORE_KEY


@pytest.fixture
def semaphore(owner, monkeypatch):
    semaphore = Mock()
    semaphores = {"read": semaphore, "write": semaphore}
    monkeypatch.setitem(current_app.extensions, SEMAPHORE_KEY, semaphores)
    return semaphore


def test_successful_read_releases_its_permit(owner, semaphore):
    owner.get("/posts")

    assert (semaphore.acquire.call_count, semaphore.release.call_count) == (1, 1)


def test_failed_read_releases_its_permit(owner, semaphore):
    owner.get(f"/posts/{uuid4()}")

    assert (semaphore.acquire.call_count, semaphore.release.call_count) == (1, 1)


def test_panic_needs_no_permit(owner, semaphore):
    owner.post("/security/panic", {})

    semaphore.acquire.assert_not_called()


def test_open_incidents_need_no_permit(guard, semaphore):
    guard.get("/security/open-incidents")

    semaphore.acquire.assert_not_called()
