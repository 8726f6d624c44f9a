"""A loopback TCP proxy that stops or stalls the service behind it for one test."""

import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        if self.server.is_stopped:
            self.server.has_blocked_traffic = True
            return
        with self.server.connect_upstream() as upstream:
            self.server.connections += [self.request, upstream]
            Thread(target=self.forward_bytes, args=[upstream, self.request], daemon=True).start()
            self.forward_bytes(self.request, upstream)

    def forward_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                if not self.server.is_forwarding.is_set():
                    self.server.has_blocked_traffic = True
                self.server.is_forwarding.wait()
                destination.sendall(data)
            destination.shutdown(socket.SHUT_RDWR)


class FaultProxy(ThreadingTCPServer):
    """Forwards to `host` and `port`, or to the Unix socket at the path `host` if `port` is None."""

    daemon_threads = True

    def __init__(self, host, port):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.upstream_address = (host, port)
        self.port = self.server_address[1]
        self.url = f"http://127.0.0.1:{self.port}"
        self.connections = []
        self.has_blocked_traffic = False
        self.is_forwarding = Event()
        self.resume_service()
        Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def __exit__(self, *_exception):
        self.stop_service()
        self.shutdown()
        self.server_close()

    def connect_upstream(self):
        host, port = self.upstream_address
        if port:
            return socket.create_connection((host, port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(host)
        return upstream

    def stop_service(self):
        """Close every connection, and each new one. Bytes held by a stall are lost."""
        self.is_stopped = True
        for connection in self.connections:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)
        self.is_forwarding.set()

    def stall_service(self):
        self.is_forwarding.clear()

    def resume_service(self):
        self.is_stopped = False
        self.is_forwarding.set()


PROXY_FAULTS = [FaultProxy.stop_service, FaultProxy.stall_service]
