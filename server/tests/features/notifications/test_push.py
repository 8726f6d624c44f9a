from datetime import timedelta

import pytest

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import UserSession
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.pushes import enqueue_push
from tests.features.notifications.factories import register_token, send_notification
from tests.support.client import sign_in
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import build_json_response, list_pushes


def add_devices(user, device_count):
    db.session.add_all(
        UserSession(
            account_id=user.account_id,
            user_id=user.id,
            push_token=f"token-{index}",
            push_platform="ios",
        )
        for index in range(device_count)
    )
    db.session.commit()


def push_notification(*clients, **options):
    send_notification(*(client.user for client in clients), **options)
    run_due_jobs()


def list_tokens(push_gateway):
    return sorted(token for push in list_pushes(push_gateway) for token in push["tokens"])


def test_each_device_gets_a_push(owner, push_gateway):
    register_token(owner, "phone")
    register_token(sign_in(owner.user), "tablet")

    push_notification(owner)

    assert list_tokens(push_gateway) == ["phone", "tablet"]


def test_push_is_in_each_recipients_language(owner, resident, push_gateway):
    register_token(owner, "english")
    register_token(resident, "ukrainian")
    resident.patch("/me", {"language": "uk"})

    push_notification(owner, resident)

    assert {push["tokens"][0]: push["title"] for push in list_pushes(push_gateway)} == {
        "english": "New comment on your post",
        "ukrainian": "Новий коментар до вашого допису",
    }


def test_ios_push_nests_its_data_under_body(owner, push_gateway):
    register_token(owner, platform="ios")

    push_notification(owner)

    [push] = list_pushes(push_gateway)
    assert (push["platform"], push["data"]["body"]["path"]) == (1, "/posts/1")


def test_security_push_is_urgent_on_both_platforms(owner, resident, push_gateway):
    register_token(owner, "iphone", "ios")
    register_token(resident, "pixel", "android")

    push_notification(owner, resident, category=NotificationCategory.SECURITY)

    ios, android = sorted(list_pushes(push_gateway), key=lambda push: push["platform"])
    assert ios["interruption_level"] == "time-sensitive"
    assert android["android"]["priority"] == "high"


def test_only_an_ios_push_has_a_topic(owner, resident, push_gateway):
    register_token(owner, "iphone", "ios")
    register_token(resident, "pixel", "android")

    push_notification(owner, resident)

    topics = {push["platform"]: push.get("topic") for push in list_pushes(push_gateway)}
    assert topics == {1: "ua.sadyba.app", 2: None}


def test_request_carries_the_gateway_token(owner, push_gateway, settings):
    settings.push_gateway_token = "secret"
    register_token(owner)

    push_notification(owner)

    assert push_gateway.requests[0].headers["Authorization"] == "Bearer secret"


def test_token_moves_to_the_session_that_registered_it_last(owner, neighbour, push_gateway):
    register_token(owner)
    register_token(neighbour)

    push_notification(owner, neighbour)

    assert [push["data"]["userId"] for push in list_pushes(push_gateway)] == [str(neighbour.id)]


def test_sign_out_stops_a_queued_push(owner, push_gateway):
    register_token(owner)
    send_notification(owner.user)

    owner.post("/auth/sign-out")
    run_due_jobs()

    assert list_tokens(push_gateway) == []


def test_null_token_stops_pushes(owner, push_gateway):
    register_token(owner)
    register_token(owner, None, None)

    push_notification(owner)

    assert list_tokens(push_gateway) == []


def test_token_without_a_platform_returns_422(owner):
    assert list(owner.patch("/me", {"pushToken": "token"}).json["fields"]) == ["pushPlatform"]


@pytest.mark.parametrize(
    ("muted_category", "expected_tokens"), [("news", []), ("bills", ["token"])]
)
def test_only_a_muted_category_sends_no_push(owner, push_gateway, muted_category, expected_tokens):
    register_token(owner)
    owner.put("/me/notification-settings", {"mutedCategories": [muted_category]})

    push_notification(owner)

    assert list_tokens(push_gateway) == expected_tokens


@pytest.mark.parametrize(("device_count", "expected_sizes"), [(100, [100]), (101, [100, 1])])
def test_request_holds_at_most_100_pushes(owner, push_gateway, device_count, expected_sizes):
    add_devices(owner.user, device_count)

    push_notification(owner)

    sizes = [len(request.json["notifications"]) for request in push_gateway.requests]
    assert sizes == expected_sizes


def test_batch_boundary_inside_one_device_loses_no_push(owner, request):
    add_devices(owner.user, 34)
    notification_ids = [send_notification(owner.user).id for _index in range(3)]
    push_gateway = request.getfixturevalue("push_gateway")

    enqueue_push(notification_ids)
    commit_transaction()
    run_due_jobs()

    assert len(list_pushes(push_gateway)) == 102


def test_retry_repeats_only_the_failed_batch(owner, push_gateway, time_machine):
    add_devices(owner.user, 101)
    statuses = iter([200, 503, 200])
    push_gateway.handler = lambda _request: build_json_response({}, next(statuses))
    push_notification(owner)

    time_machine.move_to(get_now() + timedelta(minutes=1))
    run_due_jobs()

    assert [len(request.json["notifications"]) for request in push_gateway.requests] == [100, 1, 1]
