from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import func, select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import (
    FAILED_JOB_RETENTION,
    Job,
    delete_old_failed_jobs,
    enqueue_job,
)
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.codes import CODE_LIFETIME, SEND_SIGN_IN_MAIL_JOB, derive_code
from sadyba.features.accounts.models import SignInCode
from tests.support.client import ApiClient, run_concurrently
from tests.support.recorders import run_due_jobs, run_periodic_task

WRONG_CODE = "1234567"


@pytest.fixture
def email(owner):
    return owner.user.email


@pytest.fixture
def verify_code(anonymous, email):
    return lambda code: anonymous.post("/auth/verify", {"email": email, "code": code})


def request_code(client, email, **options):
    return client.post("/auth/request", {"email": email}, **options)


def test_mailed_code_signs_a_member_in(email, receive_code, verify_code):
    token = verify_code(receive_code(email)).json["token"]

    assert ApiClient(token).get("/me").json["email"] == email


def test_code_request_answers_the_same_for_any_address(anonymous, email):
    known, unknown = (request_code(anonymous, address) for address in (email, "new@sadyba.test"))

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_wrong_code_answers_the_same_for_any_address(anonymous, email):
    responses = []
    for address in (email, "new@sadyba.test"):
        request_code(anonymous, address)
        responses.append(anonymous.post("/auth/verify", {"email": address, "code": WRONG_CODE}))

    assert responses[0].data == responses[1].data


def test_email_and_code_are_accepted_as_pasted(anonymous, email, receive_code):
    code = receive_code(f" {email.upper()} ")

    response = anonymous.post(
        "/auth/verify", {"email": email.title(), "code": f" {code[:3]} {code[3:]}\n"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize("address", ["", "olena", "a@b", "a@sadyba.test\nBcc: b@sadyba.test"])
def test_invalid_address_returns_422(anonymous, address):
    assert list(request_code(anonymous, address).json["fields"]) == ["email"]


def test_mail_is_in_the_language_of_the_request(anonymous, mail_inbox):
    request_code(anonymous, "new@sadyba.test", headers={"Accept-Language": "uk-UA"})

    run_due_jobs()

    assert mail_inbox[0]["Subject"] == "Ваш код для входу в Sadyba"


def test_code_is_not_mailed_without_the_required_tls(anonymous, email, mail_inbox, settings):
    settings.mail_use_tls = True
    request_code(anonymous, email)

    run_due_jobs()

    assert mail_inbox == []


def test_mail_job_holds_neither_the_code_nor_the_address(anonymous, email):
    request_code(anonymous, email)

    code_id = db.session.scalar(select(SignInCode.id))
    assert db.session.scalar(select(Job.arguments)) == {"code_id": str(code_id), "language": "en"}


def test_code_is_stored_only_as_a_hash(email, receive_code):
    code = receive_code(email)

    assert code not in db.session.execute(select(SignInCode.__table__)).one()


def test_code_depends_on_the_secret_key(settings):
    codes = set()
    for secret_key in ("a" * 32, "b" * 32):
        settings.secret_key = secret_key
        codes.add(derive_code(UUID(int=1)))

    assert len(codes) == 2


def test_replaced_code_is_not_mailed(anonymous, email, mail_inbox):
    for _index in range(2):
        request_code(anonymous, email)
    run_due_jobs()

    assert len(mail_inbox) == 1


def test_mail_job_of_version_0_1_is_deleted_when_it_expires(email, time_machine):
    arguments = {"email": email, "code": "123456", "language": "en"}
    enqueue_job(SEND_SIGN_IN_MAIL_JOB, arguments, max_age=CODE_LIFETIME)
    run_due_jobs()

    time_machine.move_to(get_now() + CODE_LIFETIME)
    run_due_jobs()
    time_machine.move_to(get_now() + FAILED_JOB_RETENTION + timedelta(seconds=1))
    run_periodic_task(delete_old_failed_jobs)

    assert db.session.scalar(select(func.count(Job.id))) == 0


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_lasts_ten_minutes(
    email, receive_code, verify_code, time_machine, seconds, expected_status
):
    time_machine.move_to(get_now(), tick=False)
    code = receive_code(email)

    time_machine.shift(seconds)

    assert verify_code(code).status_code == expected_status


def test_code_is_spent_by_one_of_concurrent_sign_ins(email, receive_code, verify_code):
    responses = run_concurrently([partial(verify_code, receive_code(email))] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_new_code_replaces_the_previous_one(email, receive_code, verify_code):
    first_code = receive_code(email)
    receive_code(email)

    assert verify_code(first_code).status_code == 422


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(
    email, receive_code, verify_code, failure_count, expected_status
):
    code = receive_code(email)
    for _index in range(failure_count):
        verify_code(WRONG_CODE)

    assert verify_code(code).status_code == expected_status


def test_concurrent_guesses_share_the_five_attempts(email, receive_code, verify_code):
    receive_code(email)

    responses = run_concurrently([partial(verify_code, WRONG_CODE)] * 8)

    assert [response.status_code for response in responses].count(422) == 5


@pytest.mark.parametrize(
    ("failure_count", "elapsed_hours", "expected_status"),
    [(19, 0, 200), (20, 23, 429), (20, 24, 200)],
)
def test_email_allows_twenty_failures_a_day(
    email, receive_code, verify_code, time_machine, failure_count, elapsed_hours, expected_status
):
    for index in range(failure_count):
        if index % 5 == 0:
            receive_code(email)
        verify_code(WRONG_CODE)

    time_machine.move_to(get_now() + timedelta(hours=elapsed_hours))

    assert verify_code(receive_code(email)).status_code == expected_status


def test_email_gets_ten_codes_an_hour(anonymous, email):
    statuses = [request_code(anonymous, email).status_code for _index in range(11)]

    assert statuses == [200] * 10 + [429]


def test_code_request_limit_ends_after_an_hour(anonymous, email, time_machine):
    for _index in range(10):
        request_code(anonymous, email)

    time_machine.move_to(get_now() + timedelta(hours=1))

    assert request_code(anonymous, email).status_code == 200


def test_ip_address_gets_600_codes_an_hour(anonymous, monkeypatch):
    monkeypatch.setattr("sadyba.features.accounts.codes.request_code", lambda _email: None)
    options = {"environ_base": {"REMOTE_ADDR": "192.0.2.1"}}

    statuses = [
        request_code(anonymous, f"user{index}@sadyba.test", **options).status_code
        for index in range(601)
    ]

    assert statuses == [200] * 600 + [429]
