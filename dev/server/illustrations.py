"""Draws the flat landscapes that stand in for photos in the sample town."""

from dataclasses import dataclass
from functools import cache
from io import BytesIO
from math import sin
from random import Random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 2400, 1500
# The drawing is scaled down by this factor, which smooths its edges.
SUPERSAMPLING = 2


@dataclass(frozen=True)
class Palette:
    sky: tuple[str, str]
    sun: str
    hills: tuple[str, str, str]
    trees: tuple[str, str]
    wall: str
    roof: str
    water: str


PALETTES = {
    "morning": Palette(
        ("#F6DDB8", "#FBF1DF"),
        "#EFA36C",
        ("#B9C7A0", "#86A57C", "#5F8566"),
        ("#6F9470", "#3F6650"),
        "#FFFDF9",
        "#A8481F",
        "#9CC3D0",
    ),
    "day": Palette(
        ("#BFDCEB", "#F3F1E2"),
        "#FBE3A6",
        ("#B4CFA0", "#8DB57F", "#679668"),
        ("#6C9C70", "#3B6B4F"),
        "#FFFDF9",
        "#4A423A",
        "#7DB3CF",
    ),
    "evening": Palette(
        ("#4F566B", "#D9A07E"),
        "#FBDCA8",
        ("#8B7D63", "#566B50", "#36503F"),
        ("#59664F", "#1F3028"),
        "#EADBC0",
        "#2B2420",
        "#8C8FA0",
    ),
    "winter": Palette(
        ("#C5D5E4", "#F4EFE8"),
        "#FBEBCB",
        ("#D9E2EA", "#EBF0F3", "#FAFBFC"),
        ("#86A59A", "#3F6358"),
        "#F1DFC4",
        "#8C3B1B",
        "#B5D2E3",
    ),
}


def draw_hill(canvas: ImageDraw.ImageDraw, level: float, phase: float, colour: str) -> None:
    ridge = [(x, level * HEIGHT + 70 * sin(x / 430 + phase)) for x in range(0, WIDTH + 20, 20)]
    canvas.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], fill=colour)


def draw_pine(canvas: ImageDraw.ImageDraw, x: float, y: float, height: float, colour: str) -> None:
    canvas.rectangle((x - height * 0.03, y - height * 0.2, x + height * 0.03, y), fill=colour)
    for top, bottom, half_width in ((1.0, 0.5, 0.2), (0.78, 0.14, 0.3)):
        base = y - height * bottom
        corners = [(x - height * half_width, base), (x + height * half_width, base)]
        canvas.polygon([(x, y - height * top), *corners], fill=colour)


def draw_house(
    canvas: ImageDraw.ImageDraw, x: float, y: float, size: float, palette: Palette
) -> None:
    def locate_points(*points: tuple[float, float]) -> list[tuple[float, float]]:
        return [(x + right * size, y - up * size) for right, up in points]

    canvas.rectangle(locate_points((0.22, 1.0), (0.34, 0.7)), fill=palette.roof)
    walls = locate_points((-0.5, 0), (-0.5, 0.55), (0, 0.98), (0.5, 0.55), (0.5, 0))
    canvas.polygon(walls, fill=palette.wall)
    roof = locate_points((-0.6, 0.48), (0, 1.0), (0.6, 0.48))
    canvas.line(roof, fill=palette.roof, width=round(size * 0.09), joint="curve")
    for corner in roof:
        canvas.circle(corner, size * 0.044, fill=palette.roof)
    canvas.rounded_rectangle(locate_points((0.1, 0.38), (0.32, 0)), size * 0.03, palette.roof)
    canvas.rounded_rectangle(locate_points((-0.36, 0.38), (-0.1, 0.16)), size * 0.03, "#F4C877")
    canvas.circle(locate_points((0, 0.62))[0], size * 0.07, fill="#F4C877")


def create_sky(palette: Palette) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize((WIDTH, HEIGHT)), *palette.sky)


def encode_drawing(image: Image.Image) -> bytes:
    output = BytesIO()
    image.reduce(SUPERSAMPLING).save(output, "JPEG", quality=92)
    return output.getvalue()


@cache
def draw_landscape(palette_name: str, variant: int = 0, *, has_lake: bool = False) -> bytes:
    """Return a JPEG. Each `variant` arranges the hills, houses and trees differently."""
    palette, random = PALETTES[palette_name], Random(variant)
    image = create_sky(palette)
    canvas = ImageDraw.Draw(image)
    canvas.circle((random.uniform(0.68, 0.84) * WIDTH, 0.33 * HEIGHT), 165, fill=palette.sun)
    draw_hill(canvas, 0.52, random.uniform(0, 6), palette.hills[0])
    for x in (0.08, 0.17, 0.88, 0.95):
        draw_pine(canvas, x * WIDTH, 0.62 * HEIGHT, random.uniform(260, 360), palette.trees[0])
    draw_hill(canvas, 0.64, random.uniform(0, 6), palette.hills[1])
    draw_house(canvas, random.uniform(0.62, 0.66) * WIDTH, 0.72 * HEIGHT, 290, palette)
    draw_house(canvas, random.uniform(0.36, 0.4) * WIDTH, 0.75 * HEIGHT, 450, palette)
    draw_hill(canvas, 0.84, random.uniform(0, 6), palette.hills[2])
    if has_lake:
        canvas.ellipse((0.3 * WIDTH, 0.79 * HEIGHT, 1.1 * WIDTH, 1.2 * HEIGHT), fill=palette.water)
    for x in (0.2, 0.8):
        draw_pine(canvas, x * WIDTH, 0.79 * HEIGHT, random.uniform(420, 520), palette.trees[1])
    return encode_drawing(
        image.transpose(Image.Transpose.FLIP_LEFT_RIGHT) if variant % 2 else image
    )
