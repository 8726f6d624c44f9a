"""Stub servers that live for the whole test run, for callers that cannot request a fixture."""

from functools import cache
from threading import Thread

from tests.support.stub_servers import HttpStub


@cache
def start_shared_stub(handler):
    """Return the URL of a loopback server that answers with `handler(request)`."""
    stub = HttpStub()
    stub.handler = handler
    Thread(target=stub.server.serve_forever, daemon=True).start()
    return stub.url
