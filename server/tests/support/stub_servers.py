"""Loopback servers that stand in for outside systems."""

import email
import email.policy
import json
import socket
from threading import Thread

import pytest
from aiosmtpd.controller import Controller
from werkzeug import Request, Response
from werkzeug.serving import make_server


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_json_response(body, status=200):
    return Response(json.dumps(body), status, mimetype="application/json")


class HttpStub:
    """Records each request and answers with `handler(request)`."""

    def __init__(self):
        self.requests = []
        self.handler = lambda _request: build_json_response({})
        self.server = make_server("127.0.0.1", 0, self.handle_request, threaded=True)
        self.url = f"http://127.0.0.1:{self.server.port}"

    def handle_request(self, environ, start_response):
        request = Request(environ)
        request.get_data()
        self.requests.append(request)
        return self.handler(request)(environ, start_response)


@pytest.fixture
def http_stub():
    stub = HttpStub()
    Thread(target=stub.server.serve_forever, args=[0.01], daemon=True).start()
    yield stub
    stub.server.shutdown()


@pytest.fixture
def push_gateway(http_stub, settings):
    settings.push_gateway_url = http_stub.url
    return http_stub


def list_pushes(push_gateway):
    return [push for request in push_gateway.requests for push in request.json["notifications"]]


class MailInbox(list):
    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture
def mail_inbox(settings):
    inbox = MailInbox()
    settings.mail_port = find_free_port()
    controller = Controller(inbox, hostname="127.0.0.1", port=settings.mail_port)
    controller.start()
    yield inbox
    controller.stop()
