from tests.features.notifications.factories import send_notification


def list_unread_paths(client):
    return client.get("/notifications/unread-paths").json["paths"]


def test_each_unread_path_is_listed_once(owner):
    send_notification(owner.user)
    send_notification(owner.user)

    assert list_unread_paths(owner) == ["/posts/1"]


def test_reading_a_path_affects_only_the_caller(owner, resident):
    send_notification(owner.user, resident.user)

    owner.post("/notifications/read-path", {"path": "/posts/1"})

    assert (list_unread_paths(owner), list_unread_paths(resident)) == ([], ["/posts/1"])


def test_reading_a_path_leaves_the_others_unread(owner):
    send_notification(owner.user)

    owner.post("/notifications/read-path", {"path": "/posts"})

    assert list_unread_paths(owner) == ["/posts/1"]
