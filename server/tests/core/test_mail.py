import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink

from sadyba.integrations import mail
from tests.support.stub_servers import find_free_port


class RecordingHandler(Sink):
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture(params=["implicit_tls", "starttls"])
def recipients(request, authority, settings, monkeypatch):
    """The recipients that an SMTP server with a certificate from `authority` has accepted."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    settings.mail_port, settings.mail_use_tls = find_free_port(), True
    options = {"tls_context": context, "require_starttls": True}
    if request.param == "implicit_tls":
        monkeypatch.setattr(mail, "IMPLICIT_TLS_PORT", settings.mail_port)
        options = {"ssl_context": context}
    controller = Controller(RecordingHandler(), "127.0.0.1", settings.mail_port, **options)
    controller.start()
    yield controller.handler.recipients
    controller.stop()


def test_mail_is_sent_over_tls(recipients, authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)

        mail.send_mail("olena@sadyba.test", "Subject", "Body")

    assert recipients == ["olena@sadyba.test"]


def test_untrusted_certificate_is_refused(recipients):
    with pytest.raises(ssl.SSLCertVerificationError):
        mail.send_mail("olena@sadyba.test", "Subject", "Body")
