from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from walkdown.domain.enums import PhotoOwnerType
from walkdown.models.base import build_foreign_key, build_index, get_current_time
from walkdown.models.tenant_scope import TenantModel


class Photo(TenantModel):
    """A photo whose files are in the media directory."""

    __tablename__ = "photos"
    __table_args__ = (build_foreign_key("uploaded_by_id", "users"), build_index("owner_id"))

    owner_type: Mapped[PhotoOwnerType]
    # No foreign key: phones upload photos before their answer or work order.
    owner_id: Mapped[UUID]
    width: Mapped[int]
    height: Mapped[int]
    uploaded_by_id: Mapped[UUID]
    taken_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
