"""Detects a frozen stream, whose playlist the gateway still serves but no longer extends."""

from datetime import datetime, timedelta

from sadyba.core.time.clock import get_now
from sadyba.integrations.camera_gateway import CameraGatewayError, fetch_media_playlist

MAX_PLAYLIST_AGE = timedelta(seconds=30)

# By stream URL: the latest media playlist, and when this process first received it.
latest_playlists: dict[str, tuple[str, datetime]] = {}


def fetch_live_playlist(stream_url: str) -> str:
    """Return the media playlist. Raise CameraGatewayError if it is unavailable or frozen."""
    playlist = fetch_media_playlist(stream_url)
    if stream_url not in latest_playlists or latest_playlists[stream_url][0] != playlist:
        latest_playlists[stream_url] = (playlist, get_now())
    playlist_age = get_now() - latest_playlists[stream_url][1]
    if playlist_age >= MAX_PLAYLIST_AGE:
        raise CameraGatewayError(f"The media playlist has not changed for {playlist_age}")
    return playlist
