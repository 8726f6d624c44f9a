from datetime import timedelta

import pytest

from sadyba.core.time.clock import get_now
from tests.features.notifications.factories import list_notification_titles
from tests.features.polls.factories import cast_vote, create_poll, get_poll, update_status
from tests.support.documents import list_page_texts
from tests.support.factories import HouseFactory, UserFactory


def move_closing_time(manager, poll, day_count):
    closes_at = (get_now() + timedelta(days=day_count)).isoformat()
    manager.patch(f"/polls/{poll['id']}", {"closesAt": closes_at})


@pytest.mark.parametrize(
    ("quorum_percent", "expected_title"), [(50, "Poll result: Playground"), (51, "No quorum")]
)
def test_result_needs_the_quorum(manager, owner, neighbour, quorum_percent, expected_title):
    poll = create_poll(manager, perHouse=True, quorumPercent=quorum_percent)
    cast_vote(owner, poll)

    update_status(manager, poll, "closed")

    assert list_notification_titles(neighbour)[0] == expected_title


def test_quorum_is_rounded_up_and_ignores_archived_houses(manager, town):
    HouseFactory.create_batch(2, town=town)
    HouseFactory.create_batch(2, town=town, archived_at=get_now())

    assert create_poll(manager, perHouse=True, quorumPercent=50)["quorumCount"] == 2


def test_house_archived_after_its_vote_stays_eligible(manager, house, owner, neighbour):
    poll = create_poll(manager, perHouse=True)
    cast_vote(owner, poll)
    cast_vote(neighbour, poll)

    manager.post(f"/houses/{house.id}/transfer")
    assert manager.post(f"/houses/{house.id}/archive").status_code == 200

    result = get_poll(manager, poll)
    assert (result["voteCount"], result["eligibleCount"]) == (2, 2)


def test_quorum_counts_a_person_with_two_houses_once(manager, owner, town):
    UserFactory(house=HouseFactory(town=town), account=owner.user.account)

    assert create_poll(manager, perHouse=False, quorumPercent=100)["quorumCount"] == 1


def test_later_houses_do_not_change_the_quorum_of_a_closed_poll(manager, town):
    poll = create_poll(manager, perHouse=True, quorumPercent=100)
    update_status(manager, poll, "closed")

    HouseFactory(town=town)

    assert get_poll(manager, poll)["quorumCount"] == 1


@pytest.mark.parametrize("quorum_percent", [10, None])
def test_quorum_of_an_open_poll_cannot_change(manager, quorum_percent):
    poll = create_poll(manager, quorumPercent=50)

    response = manager.patch(f"/polls/{poll['id']}", {"quorumPercent": quorum_percent})

    assert response.json["code"] == "poll_frozen"


def test_earlier_closing_notifies_only_those_who_have_not_voted(manager, owner, neighbour):
    poll = create_poll(manager)
    cast_vote(owner, poll)

    move_closing_time(manager, poll, 1)

    assert list_notification_titles(neighbour)[0].startswith("Voting closes earlier: ")
    assert list_notification_titles(owner) == ["New poll"]


def test_later_closing_notifies_nobody(manager, owner):
    move_closing_time(manager, create_poll(manager), 5)

    assert list_notification_titles(owner) == ["New poll"]


def test_result_pdf_has_the_totals_and_no_voter(manager, owner, neighbour):
    poll = create_poll(
        manager, question="Збудувати <b>причал</b>?", perHouse=True, quorumPercent=67
    )
    cast_vote(owner, poll)
    update_status(manager, poll, "closed")

    [text] = list_page_texts(neighbour.get(f"/polls/{poll['id']}/result"))

    for expected_text in ("Збудувати <b>причал</b>?", "No quorum", "2 (67%)", "1 (50%)"):
        assert expected_text in text
    assert owner.user.display_name not in text


def test_open_poll_has_no_result_pdf(manager):
    poll = create_poll(manager, liveResults=True)

    assert manager.get(f"/polls/{poll['id']}/result").json["code"] == "poll_not_closed"
