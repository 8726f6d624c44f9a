import pytest

from tests.features.sharing.factories import build_borrow_fields


@pytest.mark.parametrize(
    ("field", "length", "expected_status"),
    [("name", 200, 201), ("name", 201, 422), ("rules", 10_000, 201), ("rules", 10_001, 422)],
)
def test_item_text_length_limit(manager, field, length, expected_status):
    body = {"kind": "tool", "name": "Drill", field: "я" * length}

    assert manager.post("/shared-items", body).status_code == expected_status


@pytest.mark.parametrize(("excess_seconds", "expected_status"), [(0, 201), (1, 409)])
def test_borrow_duration_limit(owner, item, excess_seconds, expected_status):
    body = build_borrow_fields(item, duration_hours=72 + excess_seconds / 3600)

    assert owner.post("/borrows", body).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(10_000, 201), (10_001, 422)])
def test_comment_length_limit(owner, item, length, expected_status):
    body = {**build_borrow_fields(item), "comment": "я" * length}

    assert owner.post("/borrows", body).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_reason_length_limit(manager, create_borrow, length, expected_status):
    body = {"status": "rejected", "reason": "я" * length}

    assert manager.put(f"/borrows/{create_borrow().id}/status", body).status_code == expected_status
