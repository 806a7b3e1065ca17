from datetime import datetime
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from walkdown.models.base import get_current_time
from walkdown.models.tenant_scope import TenantModel


class ImportFile(TenantModel):
    """The sheets of an uploaded spreadsheet, kept between the steps of an import."""

    __tablename__ = "import_files"

    kind: Mapped[str]
    file_name: Mapped[str]
    sheets: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
