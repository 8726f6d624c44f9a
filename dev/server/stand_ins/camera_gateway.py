"""An HLS gateway that admits readers as MediaMTX 1.18 does. Each scene is an endless stream."""

import time
from collections import defaultdict
from enum import StrEnum
from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.server.camera_footage import SCENES, SEGMENT_SECONDS, render_footage
from dev.server.stand_in_requests import build_control_response, load_town, read_fields
from dev.server.stand_ins import StandIn
from sadyba.features.towns.models import Town

PLAYLIST_LENGTH = 7
START_TIME = time.monotonic()
MULTIVARIANT_PLAYLIST = """#EXTM3U
#EXT-X-VERSION:7
#EXT-X-INDEPENDENT-SEGMENTS
#EXT-X-STREAM-INF:BANDWIDTH=600000,CODECS="avc1.42c01f"
video.m3u8
"""


class StreamBehaviour(StrEnum):
    LIVE = "live"
    BROKEN = "broken"
    # The playlist still answers but gains no segments.
    FROZEN = "frozen"


class FakeStream:
    def __init__(self, behaviour: StreamBehaviour = StreamBehaviour.LIVE) -> None:
        self.behaviour = behaviour
        self.created_at = time.monotonic()

    def get_first_sequence_number(self) -> int:
        now = self.created_at if self.behaviour is StreamBehaviour.FROZEN else time.monotonic()
        return int(now - START_TIME) // SEGMENT_SECONDS


blueprint = Blueprint("camera_gateway", __name__, url_prefix="/camera-gateway/<uuid:town_id>")
streams: defaultdict[tuple[UUID, str], FakeStream] = defaultdict(FakeStream)


def require_cdn_secret(town_id: UUID) -> None:
    """Anyone else is redirected for a cookie check and then, having no account, refused."""
    secret = load_town(town_id).camera_gateway_secret
    if secret and request.headers.get("Authorization") == f"Bearer {secret}":
        return
    if request.path.endswith("/index.m3u8") and request.args.get("cookieCheck") != "1":
        abort(redirect(f"{request.path}?cookieCheck=1"))
    abort(401)


def require_stream(town_id: UUID, stream_name: str) -> FakeStream:
    require_cdn_secret(town_id)
    stream = streams[town_id, stream_name]
    if stream_name not in SCENES or stream.behaviour is StreamBehaviour.BROKEN:
        abort(404)
    return stream


@blueprint.get("/<stream_name>/index.m3u8")
def get_multivariant_playlist(town_id: UUID, stream_name: str) -> str:
    require_stream(town_id, stream_name)
    return MULTIVARIANT_PLAYLIST


@blueprint.get("/<stream_name>/video.m3u8")
def get_media_playlist(town_id: UUID, stream_name: str) -> str:
    first_number = require_stream(town_id, stream_name).get_first_sequence_number()
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:7",
        f"#EXT-X-TARGETDURATION:{SEGMENT_SECONDS}",
        f"#EXT-X-MEDIA-SEQUENCE:{first_number}",
        '#EXT-X-MAP:URI="init.mp4"',
    ]
    for sequence_number in range(first_number, first_number + PLAYLIST_LENGTH):
        lines += [f"#EXTINF:{SEGMENT_SECONDS}.0,", f"segment{sequence_number}.mp4"]
    return "\n".join(lines) + "\n"


@blueprint.get("/<stream_name>/init.mp4")
def get_initialization(town_id: UUID, stream_name: str) -> bytes:
    require_stream(town_id, stream_name)
    return render_footage(stream_name).initialization


@blueprint.get("/<stream_name>/segment<int:sequence_number>.mp4")
def get_segment(town_id: UUID, stream_name: str, sequence_number: int) -> bytes:
    require_stream(town_id, stream_name)
    return render_footage(stream_name).build_segment(sequence_number)


@blueprint.post("/<stream_name>/behaviour")
def set_behaviour(town_id: UUID, stream_name: str) -> ResponseReturnValue:
    streams[town_id, stream_name] = FakeStream(StreamBehaviour(read_fields()["behaviour"]))
    return build_control_response()


def render_panel(town: Town) -> str:
    return render_template(
        "camera_gateway.html",
        town=town,
        streams={stream_name: streams[town.id, stream_name] for stream_name in SCENES},
        behaviours=list(StreamBehaviour),
    )


stand_in = StandIn(blueprint, render_panel)
