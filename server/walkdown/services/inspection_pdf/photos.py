"""Which photo files the PDF embeds, and how they are laid out."""

from collections.abc import Mapping, Sequence
from pathlib import Path
from uuid import UUID

from reportlab.platypus import Flowable, Image, Spacer

from walkdown.models import Photo
from walkdown.services.inspection_pdf import theme
from walkdown.services.inspection_pdf.elements import build_row
from walkdown.services.photo_files import get_photo_path

PHOTO_BUDGET_BYTES = 7 * 1024 * 1024
PHOTOS_PER_ROW = 3
PHOTO_GAP = 6
MAX_PHOTO_HEIGHT = 150


def choose_photo_paths(photos: Sequence[Photo]) -> dict[UUID, Path]:
    """Choose the full photos if all fit the budget, and otherwise the thumbnails that fit."""
    full_paths = _fit_budget(photos, is_thumbnail=False)
    if all(photo.id in full_paths for photo in photos):
        return full_paths
    return _fit_budget(photos, is_thumbnail=True)


def build_photo_rows(
    photos: Sequence[Photo], photo_paths: Mapping[UUID, Path], indent: float
) -> list[Flowable]:
    max_width = (theme.CONTENT_WIDTH - indent + PHOTO_GAP) / PHOTOS_PER_ROW - PHOTO_GAP
    images = [
        Image(str(photo_paths[photo.id]), max_width, MAX_PHOTO_HEIGHT, kind="proportional")
        for photo in photos
    ]
    rows: list[Flowable] = []
    for start_index in range(0, len(images), PHOTOS_PER_ROW):
        row_images = images[start_index : start_index + PHOTOS_PER_ROW]
        column_widths = [image.drawWidth + PHOTO_GAP for image in row_images]
        rows.append(build_row([Spacer(0, 0), *row_images], [indent, *column_widths]))
    return rows


def _fit_budget(photos: Sequence[Photo], is_thumbnail: bool) -> dict[UUID, Path]:
    paths = {}
    total_bytes = 0
    for photo in photos:
        path = get_photo_path(photo, is_thumbnail)
        total_bytes += path.stat().st_size
        if total_bytes > PHOTO_BUDGET_BYTES:
            break
        paths[photo.id] = path
    return paths
