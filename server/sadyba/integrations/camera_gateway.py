"""Client of an HLS gateway."""

import logging
import re
from dataclasses import dataclass, field
from pathlib import PurePosixPath

import httpx

from sadyba.integrations.http import get_http_client

INDEX_FILE_NAME = "index.m3u8"
MAX_FILE_BYTES = 32 * 2**20
MIME_TYPES = {
    ".m3u8": "application/vnd.apple.mpegurl",
    ".mp4": "video/mp4",
    ".m4s": "video/iso.segment",
    ".ts": "video/mp2t",
}
FILE_NAME_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9_.-]{0,199}")
URI_ATTRIBUTE_PATTERN = re.compile(r'URI="([^"]*)"')
INITIALIZATION_PATTERN = re.compile(r'#EXT-X-MAP:.*?URI="([^"]*)"')

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Stream:
    # The directory that holds the stream's `index.m3u8`.
    url: str
    # MediaMTX's `hlsCDNSecret`. With it, MediaMTX neither redirects nor requires a session.
    secret: str | None = field(repr=False)


class CameraGatewayError(Exception):
    """The gateway did not deliver a usable stream."""


def get_mime_type(file_name: str) -> str | None:
    """Return None unless `file_name` names an HLS file directly inside a stream's directory."""
    if not FILE_NAME_PATTERN.fullmatch(file_name):
        return None
    return MIME_TYPES.get(PurePosixPath(file_name).suffix)


def download_file(stream: Stream, file_name: str) -> bytes:
    content = bytearray()
    headers = {"Authorization": f"Bearer {stream.secret}"} if stream.secret else {}
    try:
        with get_http_client().stream(
            "GET", f"{stream.url}/{file_name}", headers=headers
        ) as response:
            if response.status_code in (httpx.codes.FOUND, httpx.codes.UNAUTHORIZED):
                logger.warning(
                    "Camera gateway status %s: set --camera-gateway-secret to its hlsCDNSecret",
                    response.status_code,
                )
            response.raise_for_status()
            for chunk in response.iter_bytes():
                content += chunk
                if len(content) > MAX_FILE_BYTES:
                    raise CameraGatewayError(f"{file_name} exceeds {MAX_FILE_BYTES} bytes")
    except httpx.HTTPError as error:
        raise CameraGatewayError(f"{file_name} raised {type(error).__name__}") from error
    return bytes(content)


def list_entries(playlist: str) -> list[str]:
    """Return the variants of a multivariant playlist, or the segments of a media playlist."""
    return [line for line in playlist.split("\n") if line and not line.startswith("#")]


def fetch_playlist(stream: Stream, file_name: str) -> str:
    """Return a playlist whose URIs are all bare file names, so none reveals the gateway."""
    playlist = download_file(stream, file_name).decode(errors="replace").replace("\r\n", "\n")
    if not playlist.startswith("#EXTM3U"):
        raise CameraGatewayError(f"{file_name} is not an HLS playlist")
    uris = list_entries(playlist) + URI_ATTRIBUTE_PATTERN.findall(playlist)
    if not all(map(get_mime_type, uris)):
        raise CameraGatewayError(f"{file_name} has a URI outside the stream's directory")
    return playlist


def fetch_file(stream: Stream, file_name: str) -> bytes:
    if file_name.endswith(".m3u8"):
        return fetch_playlist(stream, file_name).encode()
    return download_file(stream, file_name)


def fetch_media_playlist(stream: Stream) -> str:
    """Return the playlist of the first variant. It has at least one segment."""
    playlist = fetch_playlist(stream, INDEX_FILE_NAME)
    entries = list_entries(playlist)
    if entries and "#EXT-X-STREAM-INF" in playlist:
        playlist = fetch_playlist(stream, entries[0])
        entries = list_entries(playlist)
    if not entries:
        raise CameraGatewayError("The playlist has no segments")
    return playlist


def fetch_latest_segment(stream: Stream, playlist: str) -> bytes:
    """Return the newest segment of a media `playlist`, preceded by its initialization section."""
    file_names = [*INITIALIZATION_PATTERN.findall(playlist)[-1:], list_entries(playlist)[-1]]
    return b"".join(download_file(stream, file_name) for file_name in file_names)
