"""The database tables."""

from walkdown.models.base import Base
from walkdown.models.completion_notice import CompletionNotice, InterestedParty
from walkdown.models.import_file import ImportFile
from walkdown.models.inspection import Answer, Inspection, PreviousInspection
from walkdown.models.organisation import Account, Group, Resource
from walkdown.models.photo import Photo
from walkdown.models.schedule import Occurrence, Schedule
from walkdown.models.template import Template, TemplateDraft, TemplateVersion
from walkdown.models.tenant import Counter, Tenant
from walkdown.models.tenant_scope import SyncedModel, TenantModel
from walkdown.models.user import Login, User
from walkdown.models.work_order import Comment, Revision, WorkOrder

__all__ = [
    "Account",
    "Answer",
    "Base",
    "Comment",
    "CompletionNotice",
    "Counter",
    "Group",
    "ImportFile",
    "Inspection",
    "InterestedParty",
    "Login",
    "Occurrence",
    "Photo",
    "PreviousInspection",
    "Resource",
    "Revision",
    "Schedule",
    "SyncedModel",
    "Template",
    "TemplateDraft",
    "TemplateVersion",
    "Tenant",
    "TenantModel",
    "User",
    "WorkOrder",
]
