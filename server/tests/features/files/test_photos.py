from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.features.files.factories import encode_image

ROTATE_90_CLOCKWISE = 6
RED = (255, 0, 0)


def save_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_portrait_photo(image_format):
    """Encode as a phone does: landscape pixels, red on the left, and an orientation tag."""
    image = Image.new("RGB", (128, 64), "blue")
    image.paste(RED, (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "PhoneMaker"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50, 27, 0)}
    return save_image(image, image_format, exif=exif.tobytes())


def download_image(client, file, **query):
    return Image.open(BytesIO(client.get(f"/files/{file['id']}", query_string=query).data))


@pytest.mark.parametrize("image_format", ["HEIF", "JPEG", "WEBP"])
def test_portrait_photo_becomes_an_upright_jpeg_with_its_name(owner, image_format):
    file = owner.upload_file(encode_portrait_photo(image_format), "Лічильник.jpg").json

    image = download_image(owner, file)

    assert (file["name"], image.format, image.size) == ("Лічильник.jpg", "JPEG", (64, 128))
    assert image.getpixel((32, 10)) == pytest.approx(RED, abs=20)


@pytest.mark.parametrize("thumbnail", ["true", "false"])
@pytest.mark.parametrize("image_format", ["HEIF", "JPEG", "WEBP", "PNG"])
def test_exif_and_gps_are_stripped(owner, image_format, thumbnail):
    content = encode_portrait_photo(image_format)
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    file = owner.upload_file(content, "photo").json

    assert dict(download_image(owner, file, thumbnail=thumbnail).getexif()) == {}


def test_comment_and_xmp_are_stripped(owner):
    file = owner.upload_file(encode_image(comment=b"House 12", xmp=b"House 12"), "a.jpg").json

    assert b"House 12" not in owner.get(f"/files/{file['id']}").data


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_with_damaged_exif_is_accepted(owner, image_format):
    content = encode_image(image_format=image_format, exif=b"Exif\x00\x00damaged data")

    assert owner.upload_file(content, "photo").status_code == 201


def test_heic_name_gets_the_jpeg_extension(owner):
    file = owner.upload_file(encode_image(image_format="HEIF"), "IMG_0012.HEIC").json

    assert file["name"] == "IMG_0012.jpg"


def test_large_photo_and_its_thumbnail_are_scaled_down(owner):
    file = owner.upload_file(encode_image((8192, 4608)), "a.jpg").json

    assert (file["width"], file["height"]) == download_image(owner, file).size == (5461, 3072)
    assert download_image(owner, file, thumbnail="true").size == pytest.approx((1108, 623), abs=1)


@pytest.mark.parametrize("mode", ["1", "P", "RGB"])
def test_long_screenshot_keeps_a_legible_width(owner, mode):
    file = owner.upload_file(save_image(Image.new(mode, (1080, 16_000)), "PNG"), "a.png").json

    assert file["width"] == download_image(owner, file).width == 1064


def test_image_longer_than_a_jpeg_allows_gets_a_thumbnail(owner):
    file = owner.upload_file(save_image(Image.new("L", (2, 100_000)), "PNG"), "a.png").json

    assert download_image(owner, file, thumbnail="true").height <= 65_500


@pytest.mark.parametrize(
    ("mode", "colour", "image_format", "expected_colour"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 255), "PNG", (0, 0, 0)),
        ("P", RED, "PNG", RED),
        ("I;16", 2**15, "PNG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
    ],
)
def test_colour_mode_is_converted_to_rgb(owner, mode, colour, image_format, expected_colour):
    file = owner.upload_file(save_image(Image.new(mode, (8, 8), colour), image_format), "a").json

    assert download_image(owner, file).getpixel((0, 0)) == pytest.approx(expected_colour, abs=3)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_large_portrait_photo_is_upright_and_keeps_its_colour(owner, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    output = BytesIO()
    Image.new("RGB", (8193, 2049), RED).save(output, image_format, exif=exif.tobytes())

    image = download_image(owner, owner.upload_file(output.getvalue(), "a").json)

    assert image.size == pytest.approx((2048, 8190), abs=1)
    assert image.getpixel((30, 4000)) == pytest.approx(RED, abs=3)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_large_truncated_photo_is_refused(owner, image_format):
    content = encode_image((5000, 4000), image_format=image_format)

    assert owner.upload_file(content[: len(content) // 2], "a").status_code == 422
