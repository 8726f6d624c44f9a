from functools import cache
from io import BytesIO

import av
from factory import LazyAttribute, Sequence
from PIL import Image
from werkzeug import Response

from sadyba.features.cameras.models import Camera, CameraZone
from tests.support.factories import RecordFactory

MULTIVARIANT_PLAYLIST = b"#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1000\nvideo.m3u8\n"
MEDIA_PLAYLIST = (
    b'#EXTM3U\n#EXT-X-MAP:URI="init.mp4"\n#EXTINF:1,\nexpired.mp4\n#EXTINF:1,\nlatest.mp4\n'
)


class CameraFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = Camera

    class Params:
        town = None

    town_id = LazyAttribute(lambda camera: camera.town.id)
    zone = CameraZone.ENTRANCE
    name = "Main gate"
    stream_name = Sequence(lambda index: f"stream-{index}")


@cache
def encode_video(container_format):
    """Return a short 1920x1080 H.264 clip."""
    output = BytesIO()
    options = {"movflags": "frag_keyframe+empty_moov"} if container_format == "mp4" else {}
    with av.open(output, "w", format=container_format, options=options) as container:
        stream = container.add_stream("libx264", rate=5, options={"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = 1920, 1080
        for _index in range(3):
            frame = av.VideoFrame.from_image(Image.new("RGB", (1920, 1080), "green"))
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return output.getvalue()


def build_stream_files():
    video = encode_video("mp4")
    fragment_offset = video.index(b"moof") - 4
    return {
        "index.m3u8": MULTIVARIANT_PLAYLIST,
        "video.m3u8": MEDIA_PLAYLIST,
        "init.mp4": video[:fragment_offset],
        "latest.mp4": video[fragment_offset:],
    }


def serve_stream_file(request, files=None):
    content = (files or build_stream_files()).get(request.path.rpartition("/")[2])
    return Response(content, 404 if content is None else 200)
