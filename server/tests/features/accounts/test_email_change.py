import re

import pytest

from tests.support.recorders import run_due_jobs

NEW_EMAIL = "new@sadyba.test"


@pytest.fixture
def receive_change_code(mail_inbox):
    def request_code(client, email=NEW_EMAIL):
        response = client.post("/me/email/request", {"email": email})
        assert response.status_code == 200, response.json
        run_due_jobs()
        return re.search(r"\b\d{6}\b", mail_inbox[-1].get_body("plain").get_content())[0]

    return request_code


def verify_change(client, code, email=NEW_EMAIL):
    return client.post("/me/email/verify", {"email": email, "code": code})


def test_new_address_signs_in_to_the_same_membership(
    owner, anonymous, receive_change_code, receive_code
):
    verify_change(owner, receive_change_code(owner))

    response = anonymous.post("/auth/verify", {"email": NEW_EMAIL, "code": receive_code(NEW_EMAIL)})

    assert response.json["user"]["id"] == str(owner.id)


def test_code_goes_to_the_new_address_and_a_notice_to_the_old(
    owner, receive_change_code, mail_inbox
):
    old_email = owner.user.email

    verify_change(owner, receive_change_code(owner))
    run_due_jobs()

    assert [message["To"] for message in mail_inbox] == [NEW_EMAIL, old_email]


def test_wrong_code_changes_nothing(owner, receive_change_code):
    receive_change_code(owner)

    assert verify_change(owner, "1234567").json["code"] == "code_invalid"
    assert owner.get("/me").json["email"] != NEW_EMAIL


def test_verification_can_be_retried(owner, receive_change_code):
    code = receive_change_code(owner)

    assert [verify_change(owner, code).status_code for _index in range(2)] == [200, 200]


def test_address_of_another_account_returns_409(owner, neighbour, receive_change_code):
    email = neighbour.user.email

    response = verify_change(owner, receive_change_code(owner, email), email)

    assert response.json["code"] == "email_taken"


def test_code_signs_nobody_in(owner, neighbour, anonymous, receive_change_code):
    email = neighbour.user.email
    body = {"email": email, "code": receive_change_code(owner, email)}

    assert anonymous.post("/auth/verify", body).json["code"] == "code_expired"


def test_code_works_only_for_the_account_that_asked(owner, neighbour, receive_change_code):
    assert verify_change(neighbour, receive_change_code(owner)).json["code"] == "code_expired"
