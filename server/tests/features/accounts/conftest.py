import re

import pytest

from tests.support.recorders import run_due_jobs


@pytest.fixture
def receive_code(anonymous, mail_inbox):
    """Return a function that requests a sign-in code for an e-mail and reads it from the mail."""

    def request_code(email):
        response = anonymous.post("/auth/request", {"email": email})
        assert response.status_code == 200, response.json
        run_due_jobs()
        return re.search(r"\b\d{6}\b", mail_inbox[-1].get_body("plain").get_content())[0]

    return request_code
