"""Checks an uploaded image and converts it to the JPEG files that the site stores."""

import os
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from walkdown.domain import limits
from walkdown.domain.enums import PhotoOwnerType
from walkdown.errors import PayloadTooLargeError, PhotoLimitReachedError, PhotoUnreadableError

PHOTO_URL_PREFIX = "/photos/"
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80
MAX_EDGE = 1600
THUMBNAIL_EDGE = 400
MAX_PHOTO_COUNTS = {
    PhotoOwnerType.ANSWER: limits.MAX_PHOTOS_PER_ANSWER,
    PhotoOwnerType.WORK_ORDER: limits.MAX_PHOTOS_PER_WORK_ORDER,
}
TOO_LARGE_MESSAGE = (
    f"A photo can have at most {limits.MAX_PHOTO_BYTES // 2**20} MB"
    f" and {limits.MAX_PHOTO_PIXELS // 10**6} megapixels."
)


@dataclass(frozen=True)
class ProcessedPhoto:
    jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


def process_photo(file: IO[bytes]) -> ProcessedPhoto:
    """Decode all of `file`, orient and scale it, and encode it again without metadata."""
    if file.seek(0, os.SEEK_END) > limits.MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(TOO_LARGE_MESSAGE)
    try:
        image = _scale_down(_load_image(file), MAX_EDGE)
        jpeg = _encode_jpeg(image)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise PayloadTooLargeError(TOO_LARGE_MESSAGE) from error
    except (OSError, ValueError, SyntaxError) as error:
        raise PhotoUnreadableError from error
    thumbnail_jpeg = _encode_jpeg(_scale_down(image, THUMBNAIL_EDGE))
    return ProcessedPhoto(jpeg, thumbnail_jpeg, image.width, image.height)


def validate_photo_count(owner_type: PhotoOwnerType, photo_count: int) -> None:
    max_count = MAX_PHOTO_COUNTS[owner_type]
    if photo_count > max_count:
        raise PhotoLimitReachedError(f"This record already has the maximum of {max_count} photos.")


def _load_image(file: IO[bytes]) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > limits.MAX_PHOTO_PIXELS:
            raise PayloadTooLargeError(TOO_LARGE_MESSAGE)
        # `verify` would accept a truncated JPEG.
        source.load()
        # Damaged EXIF raises many unrelated exception types, and the pixels are still usable.
        with suppress(Exception):
            ImageOps.exif_transpose(source, in_place=True)
        image = _convert_to_rgb(source)
    image.info.clear()
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        # Transparent pixels are usually black, which would hide dark lines and text.
        background = Image.new("RGB", image.size, "white")
        foreground = image.convert("RGBA")
        background.paste(foreground, mask=foreground)
        return background
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("RGB")
    # `convert` always copies, which takes longer than decoding a phone's photo.
    return image if (image.format, image.mode) == ("JPEG", "RGB") else image.convert("RGB")


def _scale_down(image: Image.Image, max_edge: int) -> Image.Image:
    scale = max_edge / max(image.size)
    if scale >= 1:
        return image
    # `Image.thumbnail` rounds the short edge of a very narrow image to 0.
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height), reducing_gap=1)


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
