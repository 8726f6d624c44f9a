from types import SimpleNamespace


def create_request(client, **fields):
    """Create a request through the API and return its `id`, `path` and response `body`."""
    response = client.post(
        "/requests", {"category": "electrical", "description": "Не світить ліхтар", **fields}
    )
    assert response.status_code == 201, response.json
    request_id = response.json["id"]
    return SimpleNamespace(id=request_id, path=f"/requests/{request_id}", body=response.json)


def send_message(client, request, text="Message", **fields):
    return client.post(f"{request.path}/messages", {"text": text, **fields})


def set_status(client, request, status):
    return client.put(f"{request.path}/status", {"status": status})


def assign_request(client, request, assignee_id):
    return client.put(f"{request.path}/assignee", {"assigneeId": assignee_id})


def link_request(client, request, parent):
    return client.put(f"{request.path}/parent", {"parentId": parent and parent.id})


def get_field(client, request, name):
    return client.get(request.path).json[name]


def list_numbers(client, **query):
    return [request["number"] for request in client.list_items("/requests", **query)]
