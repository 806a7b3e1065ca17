"""Photo files, stored as MEDIA_ROOT/<tenant id>/<photo id>.jpg."""

import os
from pathlib import Path

from flask import current_app
from werkzeug.utils import secure_filename

from walkdown.domain.photos import ProcessedPhoto
from walkdown.models import Photo


def get_photo_path(photo: Photo, is_thumbnail: bool = False) -> Path:
    file_name = f"{photo.id}.thumbnail.jpg" if is_thumbnail else f"{photo.id}.jpg"
    return Path(current_app.config["MEDIA_ROOT"], str(photo.tenant_id), secure_filename(file_name))


def write_photo_files(photo: Photo, processed_photo: ProcessedPhoto) -> None:
    """Write both files durably, so that a committed row never lacks them."""
    path = get_photo_path(photo)
    path.parent.mkdir(parents=True, exist_ok=True)
    _write_atomically(path, processed_photo.jpeg)
    _write_atomically(get_photo_path(photo, is_thumbnail=True), processed_photo.thumbnail_jpeg)
    _sync_directory(path.parent)


def _write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
