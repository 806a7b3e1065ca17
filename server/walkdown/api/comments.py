from typing import Any

from walkdown.api.blueprint import ApiBlueprint
from walkdown.api.tokens import get_current_login, require_access_token
from walkdown.schemas.base import UploadResultSchema
from walkdown.schemas.comments import CommentUploadSchema
from walkdown.services.work_orders.comments import add_comment

blueprint = ApiBlueprint("comments", __name__, description="Comments on work orders")
blueprint.before_request(require_access_token)


@blueprint.post("/comments")
@blueprint.doc(operationId="uploadComment")
@blueprint.arguments(CommentUploadSchema)
@blueprint.response(200, UploadResultSchema)
def upload_comment(upload: dict[str, Any]) -> dict[str, Any]:
    """Store a comment. Its work order may arrive later."""
    comment_id = add_comment(
        get_current_login().user,
        upload["work_order_id"],
        upload["body"],
        comment_id=upload["id"],
        created_at=upload["created_at"],
    )
    return {"server_id": comment_id}
