from typing import Any

from flask import Response
from marshmallow import ValidationError

from walkdown.api.blueprint import (
    ApiBlueprint,
    create_json_response,
    describe_request_body,
    read_json_body,
)
from walkdown.api.tokens import get_current_login, require_access_token
from walkdown.schemas.work_orders import (
    MutationKeySchema,
    WorkOrderMutationResultSchema,
    WorkOrderMutationSchema,
)
from walkdown.services.downloads import get_work_order_item
from walkdown.services.work_orders.mutations import apply_mutation, find_mutation_revision

KEY_SCHEMA = MutationKeySchema()
MUTATION_SCHEMA = WorkOrderMutationSchema()

blueprint = ApiBlueprint("work_orders", __name__, description="Work order mutations")
blueprint.before_request(require_access_token)


@blueprint.post("/workorders")
@blueprint.doc(
    operationId="uploadWorkOrder",
    requestBody=describe_request_body(WorkOrderMutationSchema, "application/json"),
)
@blueprint.response(200, WorkOrderMutationResultSchema)
def upload_work_order() -> Response:
    """Create, edit, start or close a work order."""
    body = read_json_body()
    key = KEY_SCHEMA.load(body)
    has_conflict = _apply_or_replay_mutation(key, body)
    work_order = get_work_order_item(key["id"])
    return create_json_response(
        {"serverId": key["id"], "hasConflict": has_conflict, "workOrder": work_order}
    )


def _apply_or_replay_mutation(key: dict[str, Any], body: dict[str, Any]) -> bool:
    """Return whether the mutation in `body` had a conflict."""
    try:
        mutation = MUTATION_SCHEMA.load(body)
    except ValidationError:
        # A replay is never refused, because a 422 tells the phone that nothing was applied.
        if revision := find_mutation_revision(key["id"], key["mutation_id"]):
            return revision.has_conflict
        raise
    login = get_current_login()
    return apply_mutation(login.user, login.installation_id, mutation)
