"""The encrypted body of a frame: padding, data and a UTC timestamp, under AES-CBC."""

import re
import secrets
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from string import ascii_letters

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes

from sadyba.integrations.dc09.frames import Frame, InvalidFrameError, Token

BLOCK_BYTES = 16
KEY_LENGTHS = (16, 24, 32)
TIMESTAMP_FORMAT = "%H:%M:%S,%m-%d-%Y"
# An ACK has the form of a link test. Its fixed padding, of 11 characters, tells them apart.
ACK_PADDING = "SadybaReply"
PLAINTEXT_PATTERN = re.compile(
    r"[^|\[\]]*(?:\|(?:#?(?P<account>[0-9A-Fa-f]{3,16})?\|)?(?P<data>[^\[\]]*))?\]"
    r"(?:\[[^\[\]]*\])*_(?P<timestamp>[0-9:,-]{19})"
)


@dataclass(frozen=True)
class Content:
    # Empty in a link test and an acknowledgement.
    data: str
    sent_at: datetime
    # The last cipher block. It depends on the whole plaintext and holds the timestamp, so a copy
    # of a frame keeps it however its header or its earlier blocks are altered.
    fingerprint: bytes


def create_cipher(key: bytes) -> Cipher[modes.CBC]:
    return Cipher(algorithms.AES(key), modes.CBC(bytes(BLOCK_BYTES)))


def format_timestamp(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime(TIMESTAMP_FORMAT)


def parse_timestamp(text: str) -> datetime:
    try:
        return datetime.strptime(text, TIMESTAMP_FORMAT).replace(tzinfo=UTC)
    except ValueError:
        raise InvalidFrameError("The timestamp is invalid") from None


def encrypt_text(key: bytes, text: str) -> str:
    encryptor = create_cipher(key).encryptor()
    return (encryptor.update(text.encode("ascii")) + encryptor.finalize()).hex().upper()


def encrypt_body(key: bytes, account: str, data: str, sent_at: datetime) -> str:
    text = (f"|#{account}|{data}" if data else "") + f"]_{format_timestamp(sent_at)}"
    padding_length = BLOCK_BYTES - len(text) % BLOCK_BYTES
    padding = "".join(secrets.choice(ascii_letters) for _index in range(padding_length))
    return encrypt_text(key, padding + text)


def decrypt_content(frame: Frame, key: bytes) -> Content:
    if not frame.is_encrypted:
        raise InvalidFrameError("The frame is not encrypted")
    decryptor = create_cipher(key).decryptor()
    try:
        ciphertext = bytes.fromhex(frame.body)
        plaintext = decryptor.update(ciphertext) + decryptor.finalize()
    except ValueError:
        raise InvalidFrameError("The body is not a whole number of cipher blocks") from None
    match = PLAINTEXT_PATTERN.fullmatch(plaintext.decode("latin-1"))
    if not match:
        raise InvalidFrameError("The key is wrong or the timestamp is missing")
    if match["data"] and (match["account"] or frame.account).upper() != frame.account.upper():
        raise InvalidFrameError("The encrypted account differs from the header's")
    sent_at = parse_timestamp(match["timestamp"])
    return Content(match["data"] or "", sent_at, ciphertext[-BLOCK_BYTES:])


def build_ack(frame: Frame, key: bytes, now: datetime) -> Frame:
    body = encrypt_text(key, f"{ACK_PADDING}]_{format_timestamp(now)}")
    return replace(frame, token=Token.ACK, body=body)


def ends_with_ack(frame: Frame, key: bytes) -> bool:
    """Return whether the valid body of `frame` ends with the two cipher blocks of `build_ack`."""
    last_blocks = bytes.fromhex(frame.body)[-2 * BLOCK_BYTES :]
    return create_cipher(key).decryptor().update(last_blocks).startswith(ACK_PADDING.encode())


def build_nak(now: datetime) -> Frame:
    """The timestamp lets the sender correct its clock."""
    return Frame(Token.NAK, False, "0000", "R0L0", "", f"]_{format_timestamp(now)}")


def build_unsupported_reply(frame: Frame) -> Frame:
    return replace(frame, token=Token.UNSUPPORTED, is_encrypted=False, body="]")
