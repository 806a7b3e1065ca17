"""Photo uploads and downloads."""

from datetime import datetime
from pathlib import Path
from threading import BoundedSemaphore
from typing import IO
from uuid import UUID

from sqlalchemy import bindparam, func, select

from walkdown.domain.enums import PhotoOwnerType
from walkdown.domain.phone_time import resolve_phone_time
from walkdown.domain.photos import process_photo, validate_photo_count
from walkdown.errors import NotFoundError
from walkdown.extensions import db
from walkdown.models import Photo, User
from walkdown.models.base import get_current_time
from walkdown.native_threads import run_in_native_thread
from walkdown.services.changes import commit_changes
from walkdown.services.notices.creation import release_notices_waiting_for_photo
from walkdown.services.photo_files import get_photo_path, write_photo_files
from walkdown.services.records import get_record, insert_if_absent, lock_record_id
from walkdown.services.work_orders.revisions import mark_work_order_changed

# Bounds a process's memory: the largest accepted image takes 160 MB for each decoded copy.
MAX_CONCURRENT_DECODES = 2

_decode_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODES)

_OTHER_PHOTO_COUNT_QUERY = select(func.count(Photo.id)).where(
    Photo.owner_type == bindparam("owner_type"),
    Photo.owner_id == bindparam("owner_id"),
    Photo.id != bindparam("photo_id"),
)


def store_photo(
    user: User,
    photo_id: UUID,
    owner_type: PhotoOwnerType,
    owner_id: UUID,
    taken_at: datetime,
    file: IO[bytes],
) -> None:
    """Store the photo once, even if its owner has not arrived."""
    # Decoding comes first, so that it holds neither a lock nor a database connection.
    with _decode_semaphore:
        processed_photo = run_in_native_thread(process_photo, file)

    lock_record_id(owner_id)
    validate_photo_count(owner_type, _count_other_photos(owner_type, owner_id, photo_id) + 1)
    is_inserted = insert_if_absent(
        Photo,
        id=photo_id,
        owner_type=owner_type,
        owner_id=owner_id,
        width=processed_photo.width,
        height=processed_photo.height,
        uploaded_by_id=user.id,
        taken_at=resolve_phone_time(taken_at, get_current_time()),
    )
    if not is_inserted:
        return
    write_photo_files(photo_id, processed_photo)

    is_synced = owner_type == PhotoOwnerType.WORK_ORDER and mark_work_order_changed(owner_id)
    release_notices_waiting_for_photo(photo_id)
    if is_synced:
        commit_changes()
    else:
        db.session.commit()


def get_stored_photo_path(photo_id: UUID, is_thumbnail: bool) -> Path:
    path = get_photo_path(get_record(Photo, photo_id), is_thumbnail)
    if not path.is_file():
        raise NotFoundError("The photo's file is missing from the site.")
    return path


def _count_other_photos(owner_type: PhotoOwnerType, owner_id: UUID, photo_id: UUID) -> int:
    parameters = {"owner_type": owner_type, "owner_id": owner_id, "photo_id": photo_id}
    return db.session.scalars(_OTHER_PHOTO_COUNT_QUERY, parameters).one()
