"""Client of a monitoring station."""

import re
import socket
from dataclasses import dataclass, field
from datetime import datetime
from time import monotonic
from urllib.parse import parse_qsl, unquote_to_bytes, urlsplit

from sadyba.core.time.clock import get_now
from sadyba.integrations.dc09.content import (
    KEY_LENGTHS,
    decrypt_content,
    encrypt_body,
    parse_timestamp,
)
from sadyba.integrations.dc09.frames import (
    FRAME_END,
    MAX_FRAME_BYTES,
    Frame,
    Token,
    encode_frame,
    parse_frame,
)

STATION_URL_PREFIX = "dc09://"
STATION_URL_FORMAT = "dc09://ACCOUNT:KEY@HOST:PORT"
TIMEOUT_SECONDS = 10
ACCOUNT_PATTERN = re.compile(r"[0-9A-F]{3,16}")
ROUTE_PATTERN = re.compile(r"R[0-9A-F]{1,6}L[0-9A-F]{1,6}")


class StationRefusedError(Exception):
    """The station's reply does not acknowledge the frame."""


@dataclass(frozen=True)
class Station:
    host: str
    port: int
    account: str
    key: bytes = field(repr=False)
    route: str = "R0L0"


def parse_station_url(url: str) -> Station:
    """Raise ValueError with a text that does not quote `url`, which holds the key."""
    try:
        parts = urlsplit(url)
        host, port = parts.hostname, parts.port
    except ValueError:
        host = port = None
    if not host or not port:
        raise ValueError(f"expected {STATION_URL_FORMAT}, with a percent-encoded KEY")
    account, key = (parts.username or "").upper(), unquote_to_bytes(parts.password or "")
    options = dict(parse_qsl(parts.query))
    route = f"R{options.pop('receiver', 0)}L{options.pop('line', 0)}".upper()
    if not ACCOUNT_PATTERN.fullmatch(account):
        raise ValueError("ACCOUNT must be 3 to 16 hexadecimal digits")
    if len(key) not in KEY_LENGTHS:
        raise ValueError("KEY must be 16, 24 or 32 characters")
    if options or not ROUTE_PATTERN.fullmatch(route):
        raise ValueError("the query may hold receiver and line, each 1 to 6 hexadecimal digits")
    return Station(host, port, account, key, route)


def exchange_frames(station: Station, frame: Frame) -> Frame:
    deadline = monotonic() + TIMEOUT_SECONDS
    reply = b""
    with socket.create_connection((station.host, station.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(encode_frame(frame))
        while FRAME_END not in reply:
            if (remaining_seconds := deadline - monotonic()) <= 0:
                raise TimeoutError
            connection.settimeout(remaining_seconds)
            chunk = connection.recv(MAX_FRAME_BYTES)
            reply += chunk
            if not chunk or len(reply) > MAX_FRAME_BYTES:
                raise StationRefusedError("The station sent no whole frame")
    return parse_frame(reply.partition(FRAME_END)[0])


def send_message(station: Station, sequence: int, data: str, token: Token = Token.SIA) -> None:
    """Raise unless the station acknowledges `sequence` (1 to 9999) under the same key."""

    def send_frame(sent_at: datetime) -> Frame:
        body = encrypt_body(station.key, station.account, data, sent_at)
        frame = Frame(token, True, f"{sequence:04}", station.route, station.account, body)
        return exchange_frames(station, frame)

    reply = send_frame(get_now())
    if reply.token == Token.NAK:
        # The station's clock may differ from ours, and a NAK carries its time.
        reply = send_frame(parse_timestamp(reply.body.rpartition("_")[2]))
    if reply.token != Token.ACK or int(reply.sequence) != sequence:
        raise StationRefusedError(f"Sequence {sequence} got {reply.token} {reply.sequence}")
    decrypt_content(reply, station.key)
