"""Draws the flat pictures that stand in for photos of the sample town's car and tools.

Each object stays in the central square of the picture, so a square thumbnail shows all of it.
"""

from collections.abc import Callable
from functools import cache

from PIL import ImageDraw

from dev.server.illustrations import (
    HEIGHT,
    PALETTES,
    WIDTH,
    create_sky,
    draw_hill,
    draw_pine,
    encode_drawing,
)

Canvas = ImageDraw.ImageDraw
Point = tuple[float, float]

GROUND = 1230
BLACK = "#2B2420"
GREY = "#4A423A"
STEEL = "#C9CDD0"
WHITE = "#FFFDF9"
RUST = "#C4552A"
YELLOW = "#F0B33F"
BLUE = "#2F6690"
GLASS = "#9CC3D0"


def draw_stroke(canvas: Canvas, points: list[Point], width: int, colour: str) -> None:
    canvas.line(points, fill=colour, width=width, joint="curve")
    for point in points:
        canvas.circle(point, width / 2, fill=colour)


def draw_rounded_polygon(canvas: Canvas, points: list[Point], radius: int, colour: str) -> None:
    canvas.polygon(points, fill=colour)
    draw_stroke(canvas, [*points, points[0]], 2 * radius, colour)


def draw_wheel(canvas: Canvas, x: float, radius: float) -> None:
    for scale, colour in ((1, BLACK), (0.55, STEEL), (0.2, GREY)):
        canvas.circle((x, GROUND - radius), radius * scale, fill=colour)


def draw_van(canvas: Canvas) -> None:
    body: list[Point] = [
        (600, 1070),
        (600, 620),
        (1380, 620),
        (1590, 840),
        (1790, 900),
        (1800, 1070),
    ]
    draw_rounded_polygon(canvas, body, 60, WHITE)
    canvas.rounded_rectangle((620, 640, 900, 830), 28, GLASS)
    canvas.rounded_rectangle((930, 640, 1190, 830), 28, GLASS)
    draw_rounded_polygon(canvas, [(1240, 810), (1240, 660), (1365, 660), (1505, 810)], 20, GLASS)
    canvas.rectangle((540, 950, 1856, 990), RUST)
    canvas.rounded_rectangle((1235, 875, 1320, 900), 12, GREY)
    canvas.rounded_rectangle((1750, 880, 1850, 930), 24, YELLOW)
    canvas.rounded_rectangle((520, 1060, 1880, 1135), 36, GREY)
    draw_wheel(canvas, 830, 135)
    draw_wheel(canvas, 1560, 135)


def draw_drill(canvas: Canvas) -> None:
    draw_stroke(canvas, [(1560, 560), (1850, 560)], 32, GREY)
    canvas.rounded_rectangle((1420, 480, 1620, 640), 40, BLACK)
    canvas.rounded_rectangle((1060, 680, 1170, 810), 30, RUST)
    draw_rounded_polygon(canvas, [(920, 660), (1070, 660), (990, 1060), (840, 1060)], 30, BLACK)
    canvas.rounded_rectangle((660, 410, 1400, 710), 110, BLUE)
    canvas.rounded_rectangle((1320, 440, 1460, 680), 36, STEEL)
    canvas.rounded_rectangle((970, 520, 1240, 600), 24, WHITE)
    for x in (760, 815, 870):
        draw_stroke(canvas, [(x, 505), (x, 615)], 24, BLACK)
    canvas.rounded_rectangle((730, 1030, 1180, 1150), 50, BLUE)
    canvas.rounded_rectangle((710, 1110, 1220, GROUND), 36, BLACK)
    canvas.rounded_rectangle((1080, 1150, 1170, 1190), 14, RUST)


def draw_mower(canvas: Canvas) -> None:
    draw_rounded_polygon(canvas, [(700, 830), (1010, 860), (1010, 1040), (740, 1020)], 35, GREY)
    draw_stroke(canvas, [(1120, 960), (740, 420), (620, 390)], 36, BLACK)
    canvas.rounded_rectangle((1170, 760, 1520, 960), 50, BLACK)
    canvas.rounded_rectangle((1210, 710, 1480, 800), 44, WHITE)
    for x in (1270, 1345, 1420):
        draw_stroke(canvas, [(x, 835), (x, 885)], 22, STEEL)
    draw_rounded_polygon(
        canvas, [(1010, 960), (1560, 960), (1750, 1050), (1750, 1100), (1010, 1100)], 45, RUST
    )
    draw_wheel(canvas, 1070, 135)
    draw_wheel(canvas, 1630, 105)


def draw_chainsaw(canvas: Canvas) -> None:
    for x in range(1330, 1780, 60):
        canvas.polygon([(x, 975), (x + 40, 945), (x + 40, 975)], fill=BLACK)
        canvas.polygon([(x, 1135), (x, 1165), (x + 40, 1135)], fill=BLACK)
    canvas.rounded_rectangle((1150, 970, 1880, 1140), 85, STEEL, BLACK, 18)
    canvas.circle((1790, 1055), 18, fill=GREY)
    draw_stroke(canvas, [(820, 930), (620, 980), (560, 1180), (820, 1180)], 62, BLACK)
    draw_stroke(canvas, [(1230, 900), (1300, 720)], 44, GREY)
    canvas.rounded_rectangle((760, 830, 1290, GROUND), 90, WHITE)
    canvas.rounded_rectangle((760, 830, 1290, 1080), 90, RUST, corners=(True, True, False, False))
    draw_stroke(canvas, [(1190, 1170), (1140, 700), (1030, 690), (1010, 810)], 48, BLACK)
    canvas.circle((950, 1070), 105, fill=GREY)
    canvas.circle((950, 1070), 48, fill=STEEL)


def draw_pressure_washer(canvas: Canvas) -> None:
    canvas.arc((1090, 760, 1560, 1200), 0, 150, BLACK, 26)
    draw_stroke(canvas, [(900, 620), (900, 340), (1140, 340), (1140, 620)], 46, BLACK)
    canvas.rounded_rectangle((800, 540, 1260, 1200), 110, YELLOW)
    canvas.rounded_rectangle((890, 640, 1170, 900), 50, BLACK)
    canvas.circle((1030, 770), 72, fill=WHITE)
    draw_stroke(canvas, [(1030, 770), (1062, 730)], 20, RUST)
    draw_wheel(canvas, 850, 130)
    draw_stroke(canvas, [(1490, 780), (1660, 400)], 26, GREY)
    draw_stroke(canvas, [(1547, 970), (1450, 870), (1520, 715)], 66, BLACK)
    draw_stroke(canvas, [(1640, 445), (1670, 378)], 50, YELLOW)
    for x, y in ((1650, 240), (1735, 235), (1790, 300)):
        draw_stroke(canvas, [((x + 1680) / 2, (y + 350) / 2), (x, y)], 20, BLUE)


def draw_ladder(canvas: Canvas) -> None:
    draw_stroke(canvas, [(1310, 330), (1620, GROUND - 20)], 44, GREY)
    draw_stroke(canvas, [(1230, 850), (1496, 850)], 20, GREY)
    for step_index in range(1, 5):
        offset, y = 44 * step_index, 330 + 176 * step_index
        draw_stroke(canvas, [(1030 - offset, y), (1330 - offset, y)], 44, WHITE)
    for x in (1030, 1330):
        draw_stroke(canvas, [(x, 330), (x - 220, GROUND - 20)], 52, BLUE)
        draw_stroke(canvas, [(x - 208, GROUND - 68), (x - 220, GROUND - 20)], 60, BLACK)
    canvas.rounded_rectangle((970, 270, 1390, 370), 36, RUST)


# The drawing function and the name of the background's palette.
ITEMS: dict[str, tuple[Callable[[Canvas], None], str]] = {
    "van": (draw_van, "day"),
    "drill": (draw_drill, "morning"),
    "mower": (draw_mower, "day"),
    "chainsaw": (draw_chainsaw, "morning"),
    "pressure_washer": (draw_pressure_washer, "day"),
    "ladder": (draw_ladder, "morning"),
}


@cache
def draw_item(name: str) -> bytes:
    """Return a JPEG of the object that `name` identifies in ITEMS."""
    draw_object, palette_name = ITEMS[name]
    palette = PALETTES[palette_name]
    image = create_sky(palette)
    canvas = ImageDraw.Draw(image)
    canvas.circle((0.87 * WIDTH, 0.2 * HEIGHT), 130, fill=palette.sun)
    draw_hill(canvas, 0.54, len(name), palette.hills[0])
    for x, height in ((0.06, 420), (0.14, 320), (0.92, 380)):
        draw_pine(canvas, x * WIDTH, 0.68 * HEIGHT, height, palette.trees[0])
    draw_hill(canvas, 0.72, len(name) + 2, palette.hills[1])
    canvas.ellipse((520, GROUND - 45, WIDTH - 520, GROUND + 55), fill=palette.hills[2])
    draw_object(canvas)
    return encode_drawing(image)
