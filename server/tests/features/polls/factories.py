from datetime import timedelta

from sadyba.core.time.clock import get_now


def build_poll_fields(**fields):
    return {
        "question": "What should we build?",
        "options": [{"label": "Playground"}, {"label": "Gym"}],
        "closesAt": (get_now() + timedelta(days=3)).isoformat(),
        "status": "open",
        **fields,
    }


def create_poll(manager, **fields):
    response = manager.post("/polls", build_poll_fields(**fields))
    assert response.status_code == 201, response.json
    return response.json


def cast_vote(client, poll, option_index=0):
    option_id = poll["options"][option_index]["id"]
    return client.put(f"/polls/{poll['id']}/vote", {"optionId": option_id})


def get_poll(client, poll):
    return client.get(f"/polls/{poll['id']}").json


def list_vote_counts(client, poll):
    return [option["voteCount"] for option in get_poll(client, poll)["options"]]


def update_status(manager, poll, status):
    return manager.put(f"/polls/{poll['id']}/status", {"status": status})
