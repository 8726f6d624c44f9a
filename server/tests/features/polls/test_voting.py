from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import func, select

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.polls.models import Vote
from sadyba.features.polls.operations import end_member_votes
from tests.features.polls.factories import (
    cast_vote,
    create_poll,
    get_poll,
    list_vote_counts,
    update_status,
)
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import UserFactory


def count_vote_rows():
    return db.session.scalar(select(func.count()).select_from(Vote))


def remove_member(client):
    client.user.removed_at = get_now()
    end_member_votes([client.id])
    db.session.commit()


def test_changed_vote_replaces_the_first(manager, owner):
    poll = create_poll(manager, perHouse=True, liveResults=True)
    cast_vote(owner, poll, 0)

    response = cast_vote(owner, poll, 1)

    assert response.json["myOptionId"] == poll["options"][1]["id"]
    assert list_vote_counts(owner, poll) == [0, 1]
    assert count_vote_rows() == 1


def test_each_member_votes_in_a_per_person_poll(manager, owner, resident):
    poll = create_poll(manager)
    cast_vote(owner, poll)

    assert cast_vote(resident, poll).json["voteCount"] == 2


def test_only_the_owner_can_vote_in_a_per_house_poll(manager, owner, resident):
    poll = create_poll(manager, perHouse=True)

    assert get_poll(owner, poll)["canVote"]
    assert not get_poll(resident, poll)["canVote"]
    assert cast_vote(resident, poll).json["code"] == "owner_only"


def test_member_sees_that_the_house_voted_but_not_how(manager, owner, resident):
    poll = create_poll(manager, perHouse=True)

    cast_vote(owner, poll)

    assert get_poll(resident, poll)["hasVoted"]
    assert get_poll(resident, poll)["myOptionId"] is None


def test_option_of_another_poll_returns_422(manager, owner):
    poll, other_poll = create_poll(manager), create_poll(manager)

    assert cast_vote(owner, {**other_poll, "id": poll["id"]}).status_code == 422


def test_vote_at_the_closing_time_returns_409(manager, owner, time_machine):
    closes_at = get_now() + timedelta(hours=1)
    poll = create_poll(manager, closesAt=closes_at.isoformat())

    time_machine.move_to(closes_at, tick=False)

    assert cast_vote(owner, poll).status_code == 409
    assert get_poll(owner, poll)["status"] == "closed"


def test_concurrent_votes_of_one_voter_count_once(manager, owner):
    poll = create_poll(manager, liveResults=True)

    responses = run_concurrently(
        [partial(cast_vote, owner, poll, index % 2) for index in range(20)]
    )

    assert {response.status_code for response in responses} == {200}
    assert sum(list_vote_counts(owner, poll)) == count_vote_rows() == 1


def test_concurrent_votes_of_different_voters_all_count(manager, house):
    poll = create_poll(manager, liveResults=True)
    voters = [sign_in(user) for user in UserFactory.create_batch(12, house=house)]

    run_concurrently([partial(cast_vote, voter, poll) for voter in voters])

    assert list_vote_counts(manager, poll) == [12, 0]


@pytest.mark.parametrize("viewer", ["owner", "manager"])
def test_results_are_hidden_while_the_poll_is_open(community, viewer):
    poll = create_poll(community.manager)

    cast_vote(community.owner, poll)

    [listed_poll] = getattr(community, viewer).list_items("/polls")
    assert [option["voteCount"] for option in listed_poll["options"]] == [None, None]
    assert list_vote_counts(getattr(community, viewer), poll) == [None, None]


def test_results_appear_once_the_closing_time_passes(manager, owner, time_machine):
    poll = create_poll(manager)
    cast_vote(owner, poll)

    time_machine.move_to(get_now() + timedelta(days=4))

    assert list_vote_counts(owner, poll) == [1, 0]


@pytest.mark.usefixtures("owner", "resident", "neighbour", "guard")
@pytest.mark.parametrize(("per_house", "expected_count"), [(True, 2), (False, 3)])
def test_eligible_count_is_houses_or_residents(manager, per_house, expected_count):
    assert create_poll(manager, perHouse=per_house)["eligibleCount"] == expected_count


def test_later_member_does_not_change_a_closed_polls_turnout(manager, owner, house):
    poll = create_poll(manager)
    update_status(manager, poll, "closed")

    UserFactory(house=house)

    assert get_poll(owner, poll)["eligibleCount"] == 1


def test_removed_members_vote_is_withdrawn_from_an_open_poll(manager, owner, resident):
    poll = create_poll(manager, liveResults=True)
    cast_vote(owner, poll, 0)
    cast_vote(resident, poll, 1)

    remove_member(resident)

    assert list_vote_counts(manager, poll) == [1, 0]
    assert get_poll(manager, poll)["voteCount"] == 1


def test_removed_members_vote_stays_in_a_closed_poll(manager, resident):
    poll = create_poll(manager)
    cast_vote(resident, poll)
    update_status(manager, poll, "closed")

    remove_member(resident)

    assert list_vote_counts(manager, poll) == [1, 0]
