from io import BytesIO

import pytest
from PIL import ExifTags, Image

from neighborly.accounts.images import convert_to_profile_jpeg
from tests.support.images import encode_image

JPEG_TOLERANCE = 5
RED = pytest.approx((255, 0, 0), abs=JPEG_TOLERANCE)
BLUE = pytest.approx((0, 0, 255), abs=JPEG_TOLERANCE)


def convert_image(image, image_format="PNG", **save_options):
    upload = BytesIO(encode_image(image, image_format, **save_options))
    return Image.open(BytesIO(convert_to_profile_jpeg(upload)), formats=["JPEG"])


@pytest.mark.parametrize(
    ("source_size", "expected_side"), [((3000, 2000), 512), ((300, 400), 300), ((1, 900), 1)]
)
def test_photo_is_square_and_at_most_512_pixels(source_size, expected_side):
    photo = convert_image(Image.new("RGB", source_size), "JPEG")

    assert photo.size == (expected_side, expected_side)


def test_exif_orientation_is_applied():
    image = Image.new("RGB", (200, 100), "blue")
    image.paste("red", (0, 0, 100, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = convert_image(image, "JPEG", exif=exif)

    assert photo.getpixel((90, 10)) == RED
    assert photo.getpixel((10, 90)) == BLUE


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (32.0, 4.0, 48.0)}
    metadata = {"exif": exif, "comment": "home", "xmp": b"<home/>", "icc_profile": b"profile"}

    photo = convert_image(Image.new("RGB", (64, 64)), "JPEG", **metadata)

    assert set(photo.info).isdisjoint(metadata)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "GIF"), ("P", "PNG"), ("RGB", "WEBP")]
)
def test_color_is_preserved(mode, image_format):
    image = Image.new("RGB", (64, 64), "red").convert(mode)

    assert convert_image(image, image_format).getpixel((32, 32)) == RED


def test_transparency_becomes_white():
    photo = convert_image(Image.new("RGBA", (64, 64), (0, 0, 0, 0)))

    assert photo.getpixel((32, 32)) == (255, 255, 255)


def test_sixteen_bit_gray_keeps_its_brightness():
    photo = convert_image(Image.new("I;16", (64, 64), 0x8000))

    assert photo.getpixel((32, 32)) == pytest.approx((128, 128, 128), abs=JPEG_TOLERANCE)
