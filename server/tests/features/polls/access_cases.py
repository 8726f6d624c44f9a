from types import SimpleNamespace

from tests.features.polls.factories import build_poll_fields, create_poll, update_status
from tests.support.access import MEMBERS, RESIDENTS, AccessCase


def create_open_poll(community):
    return SimpleNamespace(**create_poll(community.manager))


def create_draft(community):
    return SimpleNamespace(**create_poll(community.manager, status="draft"))


def create_closed_poll(community):
    poll = create_poll(community.manager)
    update_status(community.manager, poll, "closed")
    return SimpleNamespace(**poll)


CASES = [
    AccessCase("exportPollResult", MEMBERS, create_closed_poll),
    AccessCase("listPolls", MEMBERS, create_open_poll),
    AccessCase("listPolls", ("manager",), create_draft),
    AccessCase("getPoll", MEMBERS, create_open_poll),
    AccessCase("getPoll", ("manager",), create_draft),
    AccessCase(
        "createPoll", ("manager",), build_request=lambda _poll: {"json": build_poll_fields()}
    ),
    AccessCase(
        "updatePoll",
        ("manager",),
        create_draft,
        build_request=lambda _poll: {"json": {"question": "A"}},
    ),
    AccessCase("deletePoll", ("manager",), create_draft),
    AccessCase(
        "updatePollStatus",
        ("manager",),
        create_open_poll,
        build_request=lambda _poll: {"json": {"status": "closed"}},
    ),
    AccessCase(
        "castVote",
        RESIDENTS,
        create_open_poll,
        build_request=lambda poll: {"json": {"optionId": poll.options[0]["id"]}},
    ),
]
