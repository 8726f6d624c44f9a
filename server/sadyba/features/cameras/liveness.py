"""Detects a frozen stream, whose playlist the gateway still serves but no longer extends."""

from datetime import datetime, timedelta

from sadyba.core.time.clock import get_now
from sadyba.integrations.camera_gateway import CameraGatewayError, Stream, fetch_media_playlist

MAX_PLAYLIST_AGE = timedelta(seconds=30)

# By stream: the latest media playlist, and when this process first received it.
latest_playlists: dict[Stream, tuple[str, datetime]] = {}


def fetch_live_playlist(stream: Stream) -> str:
    """Return the media playlist. Raise CameraGatewayError if it is unavailable or frozen."""
    playlist = fetch_media_playlist(stream)
    if stream not in latest_playlists or latest_playlists[stream][0] != playlist:
        latest_playlists[stream] = (playlist, get_now())
    playlist_age = get_now() - latest_playlists[stream][1]
    if playlist_age >= MAX_PLAYLIST_AGE:
        raise CameraGatewayError(f"The media playlist has not changed for {playlist_age}")
    return playlist
