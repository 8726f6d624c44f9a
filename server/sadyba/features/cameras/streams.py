"""Reads from the camera gateway for a caller, without holding a database connection."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import NotFoundError, UnauthorizedError, UpstreamError
from sadyba.features.accounts.authentication import load_actor
from sadyba.features.cameras.expiring_cache import ExpiringCache
from sadyba.features.cameras.liveness import fetch_live_playlist
from sadyba.features.cameras.queries import get_source, list_sources
from sadyba.features.cameras.schemas import CameraAvailabilityResponse
from sadyba.features.cameras.snapshots import capture_snapshot
from sadyba.features.cameras.tokens import decode_stream_token
from sadyba.integrations.camera_gateway import CameraGatewayError, Stream, fetch_file, get_mime_type

CACHE_MAX_AGE = timedelta(seconds=10)
MAX_CONCURRENT_PROBES = 32


class CameraUnavailableError(UpstreamError):
    def __init__(self) -> None:
        super().__init__("camera_unavailable", _("This camera isn't responding."))


def probe_stream(stream: Stream) -> bool:
    try:
        fetch_live_playlist(stream)
    except CameraGatewayError:
        return False
    return True


# Both hold failures too, so an unavailable camera costs one upstream request per CACHE_MAX_AGE.
snapshot_cache = ExpiringCache(capture_snapshot, CACHE_MAX_AGE)
probe_cache = ExpiringCache(probe_stream, CACHE_MAX_AGE)


def resolve_stream(actor: Actor, camera_id: UUID) -> Stream:
    """Return the camera's stream and release the database connection."""
    stream = get_source(actor, camera_id).stream
    commit_transaction()
    if stream is None:
        raise CameraUnavailableError
    return stream


def fetch_snapshot(actor: Actor, camera_id: UUID) -> bytes:
    snapshot = snapshot_cache.get_value(resolve_stream(actor, camera_id))
    if snapshot is None:
        raise CameraUnavailableError
    return snapshot


def fetch_stream_file(token: str, file_name: str) -> bytes:
    grant = decode_stream_token(token)
    if grant is None or (actor := load_actor(grant.session_id, grant.membership_id)) is None:
        raise UnauthorizedError
    if get_mime_type(file_name) is None:
        raise NotFoundError
    try:
        return fetch_file(resolve_stream(actor, grant.camera_id), file_name)
    except CameraGatewayError:
        raise CameraUnavailableError from None


def check_availability(actor: Actor) -> CameraAvailabilityResponse:
    sources = list_sources(actor)
    commit_transaction()
    streams = [source.stream for source in sources if source.stream]
    with ThreadPoolExecutor(MAX_CONCURRENT_PROBES) as executor:
        online_count = sum(executor.map(probe_cache.get_value, streams))
    return CameraAvailabilityResponse(
        camera_count=len(sources),
        online_count=online_count,
        zones=sorted({source.zone for source in sources}),
    )
