from unittest.mock import Mock
from uuid import uuid4

import pytest
from flask import current_app

from sadyba.core.http.read_concurrency import SEMAPHORE_KEY


@pytest.fixture
def semaphore(owner, monkeypatch):
    semaphore = Mock(wraps=current_app.extensions[SEMAPHORE_KEY])
    monkeypatch.setitem(current_app.extensions, SEMAPHORE_KEY, semaphore)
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


def test_read_runs_when_waiting_for_a_permit_times_out(owner, semaphore):
    semaphore.acquire.return_value = False

    assert owner.get("/posts").status_code == 200
