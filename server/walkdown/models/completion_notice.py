from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from walkdown.domain.enums import NoticeChannel, NoticeEvent, NoticeStatus
from walkdown.models.base import build_foreign_key, build_index, build_reference, get_current_time
from walkdown.models.inspection import Inspection
from walkdown.models.organisation import Account
from walkdown.models.tenant_scope import TenantModel
from walkdown.models.work_order import WorkOrder


class InterestedParty(TenantModel):
    """A person who is told when work is completed."""

    __tablename__ = "interested_parties"
    __table_args__ = (build_foreign_key("account_id", "accounts"),)

    name: Mapped[str]
    channel: Mapped[NoticeChannel]
    address: Mapped[str]
    # Null means every account.
    account_id: Mapped[UUID | None]
    notify_on_inspection: Mapped[bool] = mapped_column(default=True)
    notify_on_work_order: Mapped[bool] = mapped_column(default=True)
    active: Mapped[bool] = mapped_column(default=True)

    account: Mapped[Account | None] = build_reference("InterestedParty.account_id", "Account")


class CompletionNotice(TenantModel):
    """One message about one completion to one interested party."""

    __tablename__ = "completion_notices"
    __table_args__ = (
        build_foreign_key("interested_party_id", "interested_parties"),
        build_foreign_key("inspection_id", "inspections"),
        build_foreign_key("work_order_id", "work_orders"),
        build_index("created_at"),
        build_index("inspection_id"),
        build_index("work_order_id"),
        Index(
            "ix_completion_notices_pending",
            "next_attempt_at",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    interested_party_id: Mapped[UUID]
    event: Mapped[NoticeEvent]
    inspection_id: Mapped[UUID | None]
    work_order_id: Mapped[UUID | None]

    # Copies, because the party may be edited or the work order reopened before delivery.
    channel: Mapped[NoticeChannel]
    address: Mapped[str]
    completed_at: Mapped[datetime]
    completed_by_name: Mapped[str]
    resolution: Mapped[str | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)

    status: Mapped[NoticeStatus] = mapped_column(default=NoticeStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    resend_count: Mapped[int] = mapped_column(default=0, server_default="0")
    last_error: Mapped[str | None]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    sent_at: Mapped[datetime | None]

    interested_party: Mapped[InterestedParty] = build_reference(
        "CompletionNotice.interested_party_id", "InterestedParty"
    )
    inspection: Mapped[Inspection | None] = build_reference(
        "CompletionNotice.inspection_id", "Inspection"
    )
    work_order: Mapped[WorkOrder | None] = build_reference(
        "CompletionNotice.work_order_id", "WorkOrder"
    )
