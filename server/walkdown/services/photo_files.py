"""Photo files, stored as MEDIA_ROOT/<tenant id>/<photo id>.jpg."""

import os
from pathlib import Path
from uuid import UUID

from flask import current_app
from werkzeug.utils import secure_filename

from walkdown.domain.photos import ProcessedPhoto
from walkdown.models import Photo
from walkdown.models.tenant_scope import get_current_tenant_id
from walkdown.native_threads import run_in_native_thread


def get_photo_path(photo: Photo, is_thumbnail: bool = False) -> Path:
    return _get_directory(photo.tenant_id) / _build_file_name(photo.id, is_thumbnail)


def write_photo_files(photo_id: UUID, processed_photo: ProcessedPhoto) -> None:
    """Write both files durably, so that a committed row never lacks them."""
    contents_by_file_name = {
        _build_file_name(photo_id, is_thumbnail=False): processed_photo.jpeg,
        _build_file_name(photo_id, is_thumbnail=True): processed_photo.thumbnail_jpeg,
    }
    directory = _get_directory(get_current_tenant_id())
    run_in_native_thread(_write_files, directory, contents_by_file_name)


def _get_directory(tenant_id: UUID) -> Path:
    return Path(current_app.config["MEDIA_ROOT"], str(tenant_id))


def _build_file_name(photo_id: UUID, is_thumbnail: bool) -> str:
    return secure_filename(f"{photo_id}.thumbnail.jpg" if is_thumbnail else f"{photo_id}.jpg")


def _write_files(directory: Path, contents_by_file_name: dict[str, bytes]) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    for file_name, content in contents_by_file_name.items():
        _write_atomically(directory / file_name, content)
    _sync_directory(directory)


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
