"""The envelope of a message: `LF`, CRC, length, header, body and `CR`."""

import re
from dataclasses import dataclass
from enum import StrEnum

FRAME_START = b"\n"
FRAME_END = b"\r"
MAX_FRAME_BYTES = 4096
CRC_POLYNOMIAL = 0xA001
# The length is ignored: senders write it in different bases, and the CRC covers the same bytes.
ENVELOPE_PATTERN = re.compile(rb"(?P<crc>[0-9A-Fa-f]{4})[0-9A-Fa-f]{4}(?P<message>.*)", re.DOTALL)
MESSAGE_PATTERN = re.compile(
    r'"(?P<encrypted>\*?)(?P<token>[A-Z-]{3,16})"(?P<sequence>[0-9]{4})'
    r"(?P<route>(?:[RL][0-9A-Fa-f]{1,6}){0,2})(?:#(?P<account>[0-9A-Fa-f]{3,16})|A0)?"
    r"\[(?P<body>.*)",
    re.DOTALL,
)


class Token(StrEnum):
    SIA = "SIA-DCS"
    CONTACT_ID = "ADM-CID"
    LINK_TEST = "NULL"
    ACK = "ACK"
    NAK = "NAK"
    UNSUPPORTED = "DUH"


class InvalidFrameError(Exception):
    """The text names the fault and never quotes the frame."""


@dataclass(frozen=True)
class Frame:
    token: str
    is_encrypted: bool
    sequence: str
    # The receiver and line numbers, such as `R0L0`.
    route: str
    account: str
    # Everything after the first `[`.
    body: str


def calculate_byte_crc(byte: int) -> int:
    crc = byte
    for _bit in range(8):
        crc = (crc >> 1) ^ CRC_POLYNOMIAL if crc & 1 else crc >> 1
    return crc


CRC_TABLE = [calculate_byte_crc(byte) for byte in range(256)]


def calculate_crc(message: bytes) -> int:
    """Return the CRC-16/ARC of `message`."""
    crc = 0
    for byte in message:
        crc = (crc >> 8) ^ CRC_TABLE[(crc ^ byte) & 0xFF]
    return crc


def parse_frame(data: bytes) -> Frame:
    """Parse the bytes up to a `CR`. Whatever precedes their last `LF` is ignored."""
    envelope = ENVELOPE_PATTERN.fullmatch(data.removesuffix(FRAME_END).rpartition(FRAME_START)[2])
    message = envelope and MESSAGE_PATTERN.fullmatch(envelope["message"].decode("latin-1"))
    if not envelope or not message:
        raise InvalidFrameError("The frame has no valid header")
    if int(envelope["crc"], 16) != calculate_crc(envelope["message"]):
        raise InvalidFrameError("The CRC does not match")
    return Frame(
        token=message["token"],
        is_encrypted=bool(message["encrypted"]),
        sequence=message["sequence"],
        route=message["route"],
        account=message["account"] or "",
        body=message["body"],
    )


def encode_frame(frame: Frame) -> bytes:
    token = f"*{frame.token}" if frame.is_encrypted else frame.token
    account = f"#{frame.account}" if frame.account else "A0"
    message = f'"{token}"{frame.sequence}{frame.route}{account}[{frame.body}'.encode("ascii")
    return b"%s%04X%04X%s%s" % (
        FRAME_START,
        calculate_crc(message),
        len(message),
        message,
        FRAME_END,
    )
