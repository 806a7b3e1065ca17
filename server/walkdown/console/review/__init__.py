"""The pages where supervisors and admins review inspections and manage work."""

from walkdown.console.review import (
    dashboard,
    inspections,
    notices,
    occurrences,
    photos,
    work_order_editing,
    work_order_list,
    work_order_page,
)

REVIEW_BLUEPRINTS = (
    dashboard.blueprint,
    inspections.blueprint,
    notices.blueprint,
    occurrences.blueprint,
    photos.blueprint,
    work_order_editing.blueprint,
    work_order_list.blueprint,
    work_order_page.blueprint,
)
