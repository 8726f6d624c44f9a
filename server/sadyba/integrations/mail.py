"""Sends mail over SMTP."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from sadyba.config import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 10
# On this port TLS starts before SMTP does (RFC 8314); on any other it starts with STARTTLS.
IMPLICIT_TLS_PORT = 465


def connect_to_server(settings: Settings) -> smtplib.SMTP:
    server, port = settings.mail_server, settings.mail_port
    context = ssl.create_default_context()
    if port == IMPLICIT_TLS_PORT:
        return smtplib.SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    host = smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
    if settings.mail_use_tls:
        host.starttls(context=context)
    return host


class VerifiedConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = connect_to_server(settings)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password)
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.mail_default_sender, MAIL_SUPPRESS_SEND=False)
    Mail(app)
