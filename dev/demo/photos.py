"""Stores the demo's illustrations as photos."""

from datetime import datetime
from io import BytesIO
from uuid import UUID, uuid4

from dev.demo.scenes import render_scene
from walkdown.domain.enums import PhotoOwnerType
from walkdown.models import User
from walkdown.services.photos import store_photo


def upload_photo(
    user: User, scene_name: str, owner_type: PhotoOwnerType, owner_id: UUID, taken_at: datetime
) -> UUID:
    photo_id = uuid4()
    store_photo(user, photo_id, owner_type, owner_id, taken_at, BytesIO(render_scene(scene_name)))
    return photo_id
