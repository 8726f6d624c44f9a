from tests.support.client import sign_in


def find_other_session_id(client):
    return next(item["id"] for item in client.list_items("/me/sessions") if not item["isCurrent"])


def test_list_marks_the_current_device(owner):
    sign_in(owner.user)

    assert [item["isCurrent"] for item in owner.list_items("/me/sessions")] == [False, True]


def test_signing_out_one_device_keeps_the_rest(owner):
    second_device, third_device = sign_in(owner.user), sign_in(owner.user)

    owner.delete(f"/me/sessions/{find_other_session_id(owner)}")

    clients = (owner, second_device, third_device)
    assert [client.get("/me").status_code for client in clients] == [200, 200, 401]


def test_signing_out_the_others_keeps_only_the_current_device(owner):
    other_device = sign_in(owner.user)

    owner.post("/me/sessions/sign-out-others")

    assert [client.get("/me").status_code for client in (owner, other_device)] == [200, 401]


def test_signing_out_the_others_does_not_affect_another_user(owner, resident):
    owner.post("/me/sessions/sign-out-others")

    assert resident.get("/me").status_code == 200
