from functools import partial

import pytest

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.features.moderation.operations import erase_member_reports
from sadyba.features.moderation.summary import select_open_report_count
from tests.features.moderation.factories import create_report
from tests.features.posts.factories import CommentFactory, PostFactory
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import UserFactory
from tests.support.summaries import fetch_summary


@pytest.fixture
def post(neighbour):
    return PostFactory(author=neighbour.user)


@pytest.fixture
def comment(post, resident):
    return CommentFactory(post=post, author=resident.user, text="Rude")


def list_open_reports(manager):
    return manager.list_items("/reports", status="open")


def resolve_report(manager, report_id, status):
    return manager.put(f"/reports/{report_id}/status", {"status": status})


def test_queue_shows_the_reported_comment_and_its_author(post, comment, owner, resident, manager):
    create_report(owner, post.id, comment.id)

    [report] = list_open_reports(manager)

    assert (report["text"], report["authorName"]) == ("Rude", resident.user.display_name)


def test_concurrent_reports_by_one_user_create_one(post, owner, manager):
    run_concurrently([partial(create_report, owner, post.id)] * 5)

    assert len(list_open_reports(manager)) == 1


@pytest.mark.parametrize(("details", "expected_details"), [("Second", "Second"), ("", "First")])
def test_second_report_updates_the_open_one(post, owner, manager, details, expected_details):
    owner.post("/reports", {"postId": post.id, "reason": "spam", "details": "First"})

    owner.post("/reports", {"postId": post.id, "reason": "other", "details": details})

    [report] = list_open_reports(manager)
    assert (report["reason"], report["details"]) == ("other", expected_details)


def test_only_the_first_report_notifies_managers(post, owner, resident, manager):
    create_report(owner, post.id)
    create_report(resident, post.id)

    assert [item["path"] for item in manager.list_items("/notifications")] == ["/reports"]


def test_reporting_own_content_returns_409(post, neighbour):
    assert create_report(neighbour, post.id).status_code == 409


def test_reporting_a_comment_under_another_post_returns_404(comment, owner, neighbour):
    assert (
        create_report(owner, PostFactory(author=neighbour.user).id, comment.id).status_code == 404
    )


def test_hiding_hides_the_post(post, owner, manager):
    resolve_report(manager, create_report(owner, post.id).json["id"], "hidden")

    assert owner.list_items("/posts") == []


def test_hiding_hides_the_comment(post, comment, owner, manager):
    resolve_report(manager, create_report(owner, post.id, comment.id).json["id"], "hidden")

    assert owner.list_items(f"/posts/{post.id}/comments") == []


def test_dismissal_keeps_the_post(post, owner, manager):
    resolve_report(manager, create_report(owner, post.id).json["id"], "dismissed")

    assert len(owner.list_items("/posts")) == 1


@pytest.mark.parametrize("status", ["hidden", "dismissed"])
def test_decision_resolves_all_reports_of_the_same_content(
    post, comment, owner, resident, manager, status
):
    report_id = create_report(owner, post.id).json["id"]
    create_report(resident, post.id)
    comment_report_id = create_report(owner, post.id, comment.id).json["id"]

    resolve_report(manager, report_id, status)

    assert [report["id"] for report in list_open_reports(manager)] == [comment_report_id]


def test_repeated_decision_succeeds(post, owner, manager):
    report_id = create_report(owner, post.id).json["id"]
    resolve_report(manager, report_id, "hidden")

    assert resolve_report(manager, report_id, "hidden").json["status"] == "hidden"


def test_one_of_two_opposite_decisions_wins(post, owner, manager):
    report_id = create_report(owner, post.id).json["id"]

    responses = run_concurrently(
        [partial(resolve_report, manager, report_id, status) for status in ("hidden", "dismissed")]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_hiding_from_the_feed_resolves_the_report(post, owner, manager):
    create_report(owner, post.id)

    manager.patch(f"/posts/{post.id}", {"hidden": True})

    assert list_open_reports(manager) == []


def test_deleting_the_post_removes_its_reports(post, owner, neighbour, manager):
    create_report(owner, post.id)

    neighbour.delete(f"/posts/{post.id}")

    assert manager.list_items("/reports") == []


def test_erasure_keeps_the_report_without_its_details(post, owner, manager):
    create_report(owner, post.id, details="He lives next to me.")

    erase_member_reports(owner.id)
    db.session.commit()

    assert [report["details"] for report in list_open_reports(manager)] == [""]


def test_summary_counts_open_reports(post, comment, owner, manager):
    create_report(owner, post.id, comment.id)
    resolve_report(manager, create_report(owner, post.id).json["id"], "dismissed")

    assert fetch_summary(manager, select_open_report_count) == 1


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 201), (1001, 422)])
def test_details_length_limit(post, owner, length, expected_status):
    fields = {"postId": str(post.id), "reason": "spam", "details": "я" * length}

    assert owner.post("/reports", fields).status_code == expected_status


def test_manager_learns_nothing_of_a_report_of_their_own_post(owner, manager):
    report_id = create_report(owner, PostFactory(author=manager.user).id).json["id"]

    assert manager.list_items("/reports") == manager.list_items("/notifications") == []
    assert manager.get(f"/reports/{report_id}").status_code == 404
    assert fetch_summary(manager, select_open_report_count) == 0


def test_only_another_manager_can_dismiss_a_report_of_a_managers_comment(
    post, owner, manager, town
):
    other_manager = sign_in(UserFactory(town=town, role=Role.MANAGER))
    comment = CommentFactory(post=post, author=manager.user)
    report_id = create_report(owner, post.id, comment.id).json["id"]

    assert resolve_report(manager, report_id, "dismissed").status_code == 404
    assert resolve_report(other_manager, report_id, "dismissed").status_code == 200


def test_manager_cannot_see_a_report_of_what_they_wrote_as_a_resident(owner, manager, house):
    author = UserFactory(house=house, account=manager.user.account)

    create_report(owner, PostFactory(author=author).id)

    assert manager.list_items("/reports") == manager.list_items("/notifications") == []


def test_manager_cannot_close_a_report_by_hiding_their_own_post(owner, manager, town):
    post = PostFactory(author=manager.user)
    create_report(owner, post.id)

    manager.patch(f"/posts/{post.id}", {"hidden": True})

    assert len(list_open_reports(sign_in(UserFactory(town=town, role=Role.MANAGER)))) == 1


def test_manager_cannot_close_a_report_by_hiding_their_own_comment(post, owner, manager, town):
    comment = CommentFactory(post=post, author=manager.user)
    create_report(owner, post.id, comment.id)

    manager.patch(f"/posts/{post.id}/comments/{comment.id}", {"hidden": True})

    assert len(list_open_reports(sign_in(UserFactory(town=town, role=Role.MANAGER)))) == 1


def test_report_keeps_what_was_reported(post, owner, neighbour, manager):
    expected_texts = (post.title, post.body)
    create_report(owner, post.id)

    neighbour.patch(f"/posts/{post.id}", {"title": "Innocent", "body": "Innocent"})

    [report] = list_open_reports(manager)
    assert (report["postTitle"], report["text"]) == expected_texts
    assert report["isEdited"]


def test_report_of_an_edited_post_is_a_new_report(post, owner, neighbour, manager):
    create_report(owner, post.id)
    neighbour.patch(f"/posts/{post.id}", {"body": "Worse"})

    create_report(owner, post.id)

    assert [report["text"] for report in list_open_reports(manager)] == ["Body", "Worse"]


def test_hiding_the_post_clears_the_managers_inbox(post, owner, manager):
    create_report(owner, post.id)

    manager.patch(f"/posts/{post.id}", {"hidden": True})

    assert manager.list_items("/notifications") == []


def test_deleting_the_post_clears_the_managers_inbox(post, comment, owner, neighbour, manager):
    create_report(owner, post.id)
    create_report(owner, post.id, comment.id)

    neighbour.delete(f"/posts/{post.id}")

    assert manager.list_items("/notifications") == []


def test_report_of_a_hidden_post_can_be_dismissed(post, comment, neighbour, manager):
    manager.patch(f"/posts/{post.id}", {"hidden": True})
    report_id = create_report(neighbour, post.id, comment.id).json["id"]

    assert resolve_report(manager, report_id, "dismissed").json["status"] == "dismissed"
