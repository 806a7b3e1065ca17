"""Photos that a console form adds to a work order."""

import hashlib
from uuid import UUID, uuid5

from flask import request
from werkzeug.datastructures import FileStorage

from walkdown.console.access import get_user
from walkdown.domain.enums import PhotoOwnerType
from walkdown.errors import PayloadTooLargeError, ValidationFailedError
from walkdown.models.base import get_current_time
from walkdown.services.photos import store_photo


def store_uploaded_photos(work_order_id: UUID) -> None:
    """Store each valid file of the `photos` input, then raise one error for the invalid ones."""
    error_messages = []
    # An empty file input is submitted as one part that has no file name.
    for file in filter(None, request.files.getlist("photos")):
        try:
            store_photo(
                get_user(),
                _derive_photo_id(work_order_id, file),
                PhotoOwnerType.WORK_ORDER,
                work_order_id,
                get_current_time(),
                file.stream,
            )
        except (PayloadTooLargeError, ValidationFailedError) as error:
            error_messages.append(f"{file.filename} was not added. {error.message}")
    if error_messages:
        raise ValidationFailedError(" ".join(error_messages))


def _derive_photo_id(work_order_id: UUID, file: FileStorage) -> UUID:
    """A file that is submitted again, as after a refused form, gets the same id."""
    return uuid5(work_order_id, f"{file.filename}/{hashlib.sha256(file.read()).hexdigest()}")
