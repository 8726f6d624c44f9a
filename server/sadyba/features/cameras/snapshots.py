"""Turns the newest segment of a stream into a JPEG."""

from io import BytesIO

import av

from sadyba.core.concurrency import run_in_thread
from sadyba.features.cameras.liveness import fetch_live_playlist
from sadyba.integrations.camera_gateway import CameraGatewayError, Stream, fetch_latest_segment

MAX_SNAPSHOT_SIZE = (960, 960)
JPEG_QUALITY = 80
MPEG_TS_SYNC_BYTE = b"\x47"


def encode_first_frame(segment: bytes) -> bytes | None:
    # An explicit format keeps FFmpeg from treating the content as a playlist and opening its URLs.
    container_format = "mpegts" if segment.startswith(MPEG_TS_SYNC_BYTE) else "mp4"
    with av.open(BytesIO(segment), "r", format=container_format) as container:
        frame = next(container.decode(video=0), None) if container.streams.video else None
        if frame is None:
            return None
        image = frame.to_image()
    image.thumbnail(MAX_SNAPSHOT_SIZE)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def capture_snapshot(stream: Stream) -> bytes | None:
    """Return None if the stream is unavailable, is frozen or has no decodable frame."""
    try:
        segment = fetch_latest_segment(stream, fetch_live_playlist(stream))
        return run_in_thread(encode_first_frame, segment)
    except (CameraGatewayError, av.FFmpegError):
        return None
