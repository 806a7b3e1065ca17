"""The lock that serialises changes to a site's set-up."""

from walkdown.models.tenant_scope import get_current_tenant_id
from walkdown.services.records import lock_record_id


def lock_site_setup() -> None:
    """Keep checks that span rows, such as unique codes and the last admin, true until commit."""
    lock_record_id(get_current_tenant_id())
