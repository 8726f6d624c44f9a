"""Identifies an upload by its content and re-encodes photos without their metadata."""

import math
import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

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


def limit_area(image: Image.Image, max_pixels: int) -> Image.Image:
    """Scale `image` down to `max_pixels`, in place unless its mode has to change."""
    scale = min(math.sqrt(max_pixels / math.prod(image.size)), MAX_JPEG_SIDE / max(image.size))
    if scale >= 1:
        return image
    # Pillow scales these modes by dropping pixels, which breaks up text.
    if image.mode in ("1", "P"):
        image = image.convert("L" if image.mode == "1" else "RGBA")
    image.thumbnail((max(image.width * scale, 1), max(image.height * scale, 1)))
    return image


def decode_image(content: bytes) -> tuple[Image.Image, str | None]:
    """Return the upright RGB pixels of `content`, with no metadata but the colour profile."""
    with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise TooManyPixelsError(f"{source.width}x{source.height} exceeds {MAX_IMAGE_PIXELS}")
        scaled = limit_area(reduce_bit_depth(source), MAX_STORED_PIXELS)
        # Loading first keeps a decoding error from passing as damaged EXIF.
        scaled.load()
        upright = apply_orientation(scaled)
        image = Image.new("RGB", upright.size, "white")
        if upright.has_transparency_data:
            upright = upright.convert("RGBA")
            image.paste(upright, mask=upright)
        else:
            image.paste(upright)
        if upright.mode in ("RGB", "RGBA"):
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
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        if is_pdf(content):
            return ProcessedContent(content, "application/pdf", "pdf")
        raise UnsupportedContentError(f"content is not PDF or one of {IMAGE_FORMATS}") from error
