"""Takes the client's address and scheme from the headers of a trusted proxy."""

from collections.abc import Iterable
from ipaddress import ip_address
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.middleware.proxy_fix import ProxyFix


def is_local_peer(environment: WSGIEnvironment) -> bool:
    """True for a peer on a Unix socket, on this machine or on a private network."""
    address = environment.get("REMOTE_ADDR")
    return not address or ip_address(address).is_private


def trust_proxies(application: WSGIApplication, proxy_count: int | None) -> WSGIApplication:
    """Trust `proxy_count` proxies. Without it, trust one, and only if it is a local peer."""
    if proxy_count is not None:
        return ProxyFix(application, x_for=proxy_count, x_proto=proxy_count)
    proxied_application = ProxyFix(application, x_for=1, x_proto=1)

    def route_request(
        environment: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        target = proxied_application if is_local_peer(environment) else application
        return target(environment, start_response)

    return route_request
