"""Identifies an upload by its content and re-encodes photos without their metadata."""

import logging
import math
import struct
from dataclasses import dataclass
from io import BytesIO

import pyvips
from PIL import Image, ImageOps
from pillow_heif import open_heif, register_heif_opener

MAX_IMAGE_PIXELS = 120_000_000
# Limits on the area keep a long screenshot legible, which a limit on the long side would not.
MAX_STORED_PIXELS = 4096 * 4096
THUMBNAIL_PIXELS = 960 * 720
MAX_JPEG_SIDE = 65_500
JPEG_QUALITY = 85
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# PDF readers accept the header anywhere in the first 1,024 bytes.
PDF_HEADER_WINDOW = 1024

register_heif_opener()
# decode_image enforces MAX_IMAGE_PIXELS, which is above Pillow's own limit.
Image.MAX_IMAGE_PIXELS = None
# No upload is decoded twice, so cached operations would only hold memory.
pyvips.cache_set_max(0)
# libvips logs each step at the INFO level, and a warning for each damaged row.
logging.getLogger("pyvips").setLevel(logging.ERROR)


class UnsupportedContentError(Exception):
    pass


class TooManyPixelsError(Exception):
    pass


@dataclass(frozen=True)
class ProcessedContent:
    content: bytes
    mime: str
    extension: str
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(
        output, image_format, quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile")
    )
    return output.getvalue()


def apply_orientation(image: Image.Image) -> Image.Image:
    """Rotate `image` by its EXIF orientation, or return it unchanged if the EXIF is damaged."""
    try:
        return ImageOps.exif_transpose(image)
    except (SyntaxError, ValueError, TypeError, struct.error):
        return image


def reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit greyscale to 8 bits; Pillow's conversion would clip it to white."""
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image


def compute_scale(size: tuple[int, int], max_pixels: int) -> float:
    return min(math.sqrt(max_pixels / math.prod(size)), MAX_JPEG_SIDE / max(size))


def limit_area(image: Image.Image, max_pixels: int) -> Image.Image:
    """Scale the RGB `image` down to `max_pixels`, in place."""
    scale = compute_scale(image.size, max_pixels)
    image.thumbnail((max(image.width * scale, 1), max(image.height * scale, 1)))
    return image


def shrink_image(content: bytes, source_format: str | None, long_side: int) -> Image.Image:
    """Scale to `long_side` with libvips, which streams what Pillow would copy several times."""
    if source_format == "HEIF":
        # The libvips wheel has no HEVC decoder.
        decoded = open_heif(content)
        width, height = decoded.size
        band_count = len(decoded.mode)
        pixels = pyvips.Image.new_from_memory(decoded.data, width, height, band_count, "uchar")
        scaled = pixels.copy(interpretation="srgb").thumbnail_image(long_side)
    else:
        scaled = pyvips.Image.thumbnail_buffer(
            content, long_side, option_string="fail_on=truncated"
        )
    scaled = scaled.colourspace("srgb")
    if scaled.hasalpha():
        scaled = scaled.flatten(background=255)
    return Image.frombytes("RGB", (scaled.width, scaled.height), scaled.write_to_memory())


def decode_image(content: bytes) -> tuple[Image.Image, str | None]:
    """Return the upright RGB pixels of `content`, with no metadata but the colour profile."""
    with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise TooManyPixelsError(f"{source.width}x{source.height} exceeds {MAX_IMAGE_PIXELS}")
        scale = compute_scale(source.size, MAX_STORED_PIXELS)
        if scale < 1:
            upright = shrink_image(content, source.format, int(max(source.size) * scale))
        else:
            # Loading first keeps a decoding error from passing as damaged EXIF.
            source.load()
            upright = apply_orientation(reduce_bit_depth(source))
        image = Image.new("RGB", upright.size, "white")
        if upright.has_transparency_data:
            upright = upright.convert("RGBA")
            image.paste(upright, mask=upright)
        else:
            image.paste(upright)
        if source.mode in ("RGB", "RGBA", "P"):
            image.info["icc_profile"] = source.info.get("icc_profile")
        return image, source.format


def process_image(content: bytes) -> ProcessedContent:
    image, source_format = decode_image(content)
    # PNG uploads are mostly screenshots, whose text JPEG would blur.
    image_format, extension = ("PNG", "png") if source_format == "PNG" else ("JPEG", "jpg")
    encoded_image = encode_image(image, image_format)
    width, height = image.size
    thumbnail = encode_image(limit_area(image, THUMBNAIL_PIXELS), "JPEG")
    return ProcessedContent(
        encoded_image, Image.MIME[image_format], extension, thumbnail, width, height
    )


def is_pdf(content: bytes) -> bool:
    header_offset = content.find(b"%PDF-", 0, PDF_HEADER_WINDOW)
    # Any text can mention the header, so one that is not at the start needs the end marker too.
    return header_offset == 0 or (header_offset > 0 and b"%%EOF" in content)


def process_content(content: bytes) -> ProcessedContent:
    try:
        return process_image(content)
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, pyvips.Error) as error:
        if is_pdf(content):
            return ProcessedContent(content, "application/pdf", "pdf")
        raise UnsupportedContentError(f"content is not PDF or one of {IMAGE_FORMATS}") from error
