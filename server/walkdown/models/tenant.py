from datetime import date, datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from walkdown.models.base import Base, get_current_time
from walkdown.models.tenant_scope import TenantModel


class Tenant(Base):
    """One organisation's site."""

    __tablename__ = "tenants"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lower case, without a port.
    host_name: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    support_email: Mapped[str | None]
    survey_url: Mapped[str | None]
    sms_gateway_domain: Mapped[str | None]
    # The last subscribed day, in `time_zone`. Null means no end.
    subscription_end_date: Mapped[date | None]
    # Part of every download cursor, so a new value invalidates them all.
    cursor_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def today(self) -> date:
        return datetime.now(self.zone_info).date()

    @property
    def has_subscription(self) -> bool:
        return self.subscription_end_date is None or self.today <= self.subscription_end_date


class Counter(TenantModel):
    """A named number that is incremented under a row lock, so its values commit in order."""

    __tablename__ = "counters"
    __table_args__ = (UniqueConstraint("tenant_id", "name"),)

    name: Mapped[str]
    value: Mapped[int] = mapped_column(BigInteger)
