"""Signed stream tokens. A token grants one session access to one camera until it expires."""

from datetime import UTC, datetime
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from itsdangerous import BadSignature, Signer

from sadyba.config import get_settings
from sadyba.core.time.clock import get_now

SECONDS_PER_HOUR = 3600


class StreamGrant(NamedTuple):
    session_id: UUID
    membership_id: UUID
    camera_id: UUID
    expires_at: datetime


def build_signer() -> Signer:
    return Signer(get_settings().secret_key, salt="camera-stream-grant", digest_method=sha256)


def get_next_expiry() -> datetime:
    """Return the end of the next full hour, so that a refetch rarely changes a playing URL."""
    hour_index = int(get_now().timestamp()) // SECONDS_PER_HOUR
    return datetime.fromtimestamp((hour_index + 2) * SECONDS_PER_HOUR, UTC)


def encode_stream_token(grant: StreamGrant) -> str:
    ids = (grant.session_id, grant.membership_id, grant.camera_id)
    payload = ".".join([*(value.hex for value in ids), str(int(grant.expires_at.timestamp()))])
    return build_signer().sign(payload).decode()


def decode_stream_token(token: str) -> StreamGrant | None:
    """Return None if `token` has an invalid signature or has expired."""
    try:
        *ids, timestamp = build_signer().unsign(token).decode().split(".")
    except BadSignature:
        return None
    expires_at = datetime.fromtimestamp(int(timestamp), UTC)
    if expires_at <= get_now():
        return None
    session_id, membership_id, camera_id = map(UUID, ids)
    return StreamGrant(session_id, membership_id, camera_id, expires_at)
