"""Draws the sample cameras' looping footage and encodes it as fragmented MP4."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from math import sin, tau

import av
from PIL import Image, ImageDraw, ImageOps

from dev.server.illustrations import draw_landscape

WIDTH, HEIGHT = 960, 540
FRAME_RATE = 15
SEGMENT_SECONDS = 2
SEGMENT_COUNT = 4
FRAME_COUNT = FRAME_RATE * SEGMENT_SECONDS * SEGMENT_COUNT
TICKS_PER_SECOND = 90_000


def draw_gate(canvas: ImageDraw.ImageDraw, progress: float) -> None:
    canvas.rectangle((0, 452, WIDTH, 520), fill="#6B645B")
    for x in range(20, WIDTH, 96):
        canvas.rectangle((x, 488, x + 44, 491), fill="#EFE9DF")
    car_x = round(progress * (WIDTH + 160)) - 150
    canvas.rounded_rectangle((car_x + 28, 424, car_x + 104, 462), 16, "#A8481F")
    canvas.rounded_rectangle((car_x + 36, 431, car_x + 96, 450), 9, "#BFDCEB")
    canvas.rounded_rectangle((car_x, 446, car_x + 140, 476), 12, "#A8481F")
    for wheel_x in (car_x + 32, car_x + 108):
        canvas.circle((wheel_x, 476), 13, fill="#1A1714")
    canvas.line((700, 486, 742, 340), fill="#FFFDF9", width=7)
    canvas.rounded_rectangle((686, 470, 714, 528), 5, "#EFA36C")


def draw_birds(canvas: ImageDraw.ImageDraw, progress: float) -> None:
    wing_lift = 7 * sin(progress * tau * 12)
    for offset_x, y in ((0, 90), (-50, 116), (-96, 78)):
        x = progress * (WIDTH + 140) - 20 + offset_x
        wings = (x - 13, y - wing_lift, x, y, x + 13, y - wing_lift)
        canvas.line(wings, fill="#2B2420", width=3, joint="curve")


def draw_fence(canvas: ImageDraw.ImageDraw, progress: float) -> None:
    for y in (470, 510):
        canvas.rectangle((0, y, WIDTH, y + 7), fill="#4A423A")
    for x in range(8, WIDTH, 34):
        canvas.rounded_rectangle((x, 446, x + 16, HEIGHT + 8), 7, "#7A6652")
    draw_birds(canvas, progress)


@dataclass(frozen=True)
class Scene:
    palette_name: str
    variant: int
    # Takes the position in the loop, from 0 to 1.
    draw_foreground: Callable[[ImageDraw.ImageDraw, float], None]
    has_lake: bool = False


SCENES = {
    "main-gate": Scene("day", 0, draw_gate),
    "service-gate": Scene("morning", 3, draw_gate),
    "north-fence": Scene("winter", 2, draw_fence),
    "forest-fence": Scene("evening", 5, draw_fence),
    "lake": Scene("morning", 0, draw_birds, has_lake=True),
    "meadow": Scene("day", 3, draw_birds),
}


@dataclass(frozen=True)
class Footage:
    initialization: bytes
    segments: list[bytes]

    def build_segment(self, sequence_number: int) -> bytes:
        """Return the loop's segment with the decode time of an endless stream."""
        segment = bytearray(self.segments[sequence_number % SEGMENT_COUNT])
        # A version 1 `tfdt` box has 4 bytes of version and flags, then the 64-bit decode time.
        offset = segment.index(b"tfdt") + 8
        decode_time = sequence_number * SEGMENT_SECONDS * TICKS_PER_SECOND
        segment[offset : offset + 8] = decode_time.to_bytes(8)
        return bytes(segment)


def draw_frames(scene: Scene) -> Iterator[Image.Image]:
    landscape = draw_landscape(scene.palette_name, scene.variant, has_lake=scene.has_lake)
    background = ImageOps.fit(Image.open(BytesIO(landscape)), (WIDTH, HEIGHT))
    for frame_index in range(FRAME_COUNT):
        image = background.copy()
        scene.draw_foreground(ImageDraw.Draw(image), frame_index / FRAME_COUNT)
        yield image


def encode_frames(images: Iterator[Image.Image]) -> bytes:
    container_options = {
        "movflags": "frag_keyframe+empty_moov+default_base_moof+skip_trailer",
        "video_track_timescale": str(TICKS_PER_SECOND),
    }
    codec_options = {
        "preset": "ultrafast",
        "profile": "baseline",
        "x264-params": f"keyint={FRAME_RATE * SEGMENT_SECONDS}:scenecut=0",
    }
    output = BytesIO()
    with av.open(output, "w", format="mp4", options=container_options) as container:
        stream = container.add_stream("libx264", rate=FRAME_RATE, options=codec_options)
        stream.cctx.width, stream.cctx.height = WIDTH, HEIGHT
        for image in images:
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())
    return output.getvalue()


@cache
def render_footage(stream_name: str) -> Footage:
    video = encode_frames(draw_frames(SCENES[stream_name]))
    parts, offset = [b""], 0
    while offset < len(video):
        box_size = int.from_bytes(video[offset : offset + 4])
        if video[offset + 4 : offset + 8] == b"moof":
            parts.append(b"")
        parts[-1] += video[offset : offset + box_size]
        offset += box_size
    return Footage(initialization=parts[0], segments=parts[1:])
