from typing import Any

from walkdown.api.blueprint import ApiBlueprint
from walkdown.api.tokens import get_current_login, require_access_token
from walkdown.schemas.inspections import InspectionUploadResultSchema, InspectionUploadSchema
from walkdown.services.inspections import store_inspection

blueprint = ApiBlueprint("inspections", __name__, description="Completed inspections")
blueprint.before_request(require_access_token)


@blueprint.post("/inspections")
@blueprint.doc(operationId="uploadInspection")
@blueprint.arguments(InspectionUploadSchema)
@blueprint.response(200, InspectionUploadResultSchema)
def upload_inspection(upload: dict[str, Any]) -> dict[str, Any]:
    """Store and score a completed inspection."""
    score_percent = store_inspection(get_current_login().user, upload)
    return {"server_id": upload["id"], "score_percent": score_percent}
