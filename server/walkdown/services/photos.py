"""Photo uploads and downloads."""

from datetime import datetime
from pathlib import Path
from typing import IO
from uuid import UUID

from sqlalchemy import func, select

from walkdown.domain.enums import PhotoOwnerType
from walkdown.domain.phone_time import resolve_phone_time
from walkdown.domain.photos import process_photo, validate_photo_count
from walkdown.errors import NotFoundError
from walkdown.extensions import db
from walkdown.models import Photo, User
from walkdown.models.base import get_current_time
from walkdown.services.changes import commit_changes
from walkdown.services.notices.creation import release_notices_waiting_for_photo
from walkdown.services.photo_files import get_photo_path, write_photo_files
from walkdown.services.records import find_locked_record, get_record, lock_record_id
from walkdown.services.work_orders.revisions import mark_work_order_changed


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
    processed_photo = process_photo(file)

    lock_record_id(owner_id)
    if find_locked_record(Photo, photo_id) is not None:
        return
    validate_photo_count(owner_type, _count_photos(owner_type, owner_id) + 1)

    photo = Photo(
        id=photo_id,
        owner_type=owner_type,
        owner_id=owner_id,
        width=processed_photo.width,
        height=processed_photo.height,
        uploaded_by_id=user.id,
        taken_at=resolve_phone_time(taken_at, get_current_time()),
    )
    db.session.add(photo)
    db.session.flush()
    write_photo_files(photo, processed_photo)

    is_synced = owner_type == PhotoOwnerType.WORK_ORDER and mark_work_order_changed(owner_id)
    release_notices_waiting_for_photo(photo)
    if is_synced:
        commit_changes()
    else:
        db.session.commit()


def get_stored_photo_path(photo_id: UUID, is_thumbnail: bool) -> Path:
    path = get_photo_path(get_record(Photo, photo_id), is_thumbnail)
    if not path.is_file():
        raise NotFoundError("The photo's file is missing from the site.")
    return path


def _count_photos(owner_type: PhotoOwnerType, owner_id: UUID) -> int:
    return db.session.scalars(
        select(func.count(Photo.id)).where(
            Photo.owner_type == owner_type, Photo.owner_id == owner_id
        )
    ).one()
