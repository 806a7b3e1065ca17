"""Enumerations. Each value is both the stored string and the JSON string."""

from enum import StrEnum


class Role(StrEnum):
    FIELD_WORKER = "fieldWorker"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


class QuestionType(StrEnum):
    YES_NO = "yesNo"
    SCORE = "score"
    TEXT = "text"
    NUMBER = "number"
    CHOICE = "choice"
    PHOTO = "photo"


class Priority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    URGENT = "urgent"


class WorkOrderStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    COMPLETED = "completed"


class PhotoOwnerType(StrEnum):
    ANSWER = "answer"
    WORK_ORDER = "workOrder"


class Frequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class NoticeChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class NoticeEvent(StrEnum):
    INSPECTION_COMPLETED = "inspectionCompleted"
    WORK_ORDER_COMPLETED = "workOrderCompleted"


class NoticeStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
