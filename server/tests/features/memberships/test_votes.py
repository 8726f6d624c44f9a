import pytest

from tests.features.polls.factories import cast_vote, create_poll, get_poll, list_vote_counts


@pytest.fixture
def poll(manager):
    return create_poll(manager, perHouse=False, liveResults=True)


def test_person_has_one_vote_in_a_town(poll, resident, resident_next_door, manager):
    cast_vote(resident, poll, 0)
    cast_vote(resident_next_door, poll, 1)

    assert list_vote_counts(manager, poll)[:2] == [0, 1]


def test_vote_shows_in_the_other_membership(poll, resident, resident_next_door):
    cast_vote(resident, poll)

    assert (
        get_poll(resident_next_door, poll)["myOptionId"] == get_poll(resident, poll)["myOptionId"]
    )


def test_turnout_counts_a_person_once(poll, resident_next_door, manager):
    assert get_poll(manager, poll)["eligibleCount"] == 1


@pytest.mark.parametrize(("removal_count", "expected_count"), [(1, 1), (2, 0)])
def test_vote_stands_while_the_person_lives_in_the_town(
    poll, resident, resident_next_door, manager, removal_count, expected_count
):
    cast_vote(resident, poll)

    for client in (resident, resident_next_door)[:removal_count]:
        manager.delete(f"/members/{client.id}")

    assert list_vote_counts(manager, poll)[0] == expected_count
