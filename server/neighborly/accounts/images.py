"""Converts an uploaded image to a profile photo."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from neighborly.core.errors import ValidationFailedError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_SOURCE_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 512
JPEG_QUALITY = 85
SIXTEEN_TO_EIGHT_BIT_SCALE = 1 / 256


def convert_to_profile_jpeg(upload: IO[bytes]) -> bytes:
    """Return an upright, square JPEG without metadata."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            _require_acceptable_size(source)
            square = _crop_upright_square(source)
    except ValidationFailedError:
        raise
    except Exception as error:
        # Pillow's decoders report corrupt data with many unrelated exception types.
        message = f"photo must be an intact image in one of the formats {ACCEPTED_FORMATS}"
        raise _build_invalid_image_error(message) from error

    # A new image inherits no EXIF data, comment or color profile.
    photo = Image.new("RGB", square.size, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, format="JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _require_acceptable_size(image: Image.Image) -> None:
    if image.width * image.height > MAX_SOURCE_PIXEL_COUNT:
        raise _build_invalid_image_error(
            f"photo must have at most {MAX_SOURCE_PIXEL_COUNT} pixels, "
            f"got {image.width}x{image.height}"
        )


def _crop_upright_square(image: Image.Image) -> Image.Image:
    # A JPEG then decodes at a reduced scale, which saves most of the time and memory.
    image.draft(None, (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # Conversion alone would clip 16-bit gray to white.
        image = image.point(lambda value: value * SIXTEEN_TO_EIGHT_BIT_SCALE)

    side_pixels = min(MAX_SIDE_PIXELS, image.width, image.height)
    return ImageOps.fit(image.convert("RGBA"), (side_pixels, side_pixels))


def _build_invalid_image_error(message: str) -> ValidationFailedError:
    return ValidationFailedError(message, field_errors={"photo": ["invalid_image"]})
