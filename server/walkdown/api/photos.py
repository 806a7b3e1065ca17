from typing import Any
from uuid import UUID

from flask import Response, request, send_file

from walkdown.api.blueprint import ApiBlueprint, describe_request_body
from walkdown.api.tokens import get_current_login, require_access_token
from walkdown.domain.limits import MAX_PHOTO_BYTES
from walkdown.domain.photos import PHOTO_URL_PREFIX
from walkdown.schemas.photos import PhotoQuerySchema, PhotoUploadResultSchema, PhotoUploadSchema
from walkdown.services.photos import get_stored_photo_path, store_photo

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = ApiBlueprint("photos", __name__, description="Photos of answers and work orders")
blueprint.before_request(require_access_token)


def read_photo_upload() -> dict[str, Any]:
    request.max_content_length = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
    parts = {**request.form.to_dict(), "file": request.files.get("file")}
    upload: dict[str, Any] = PhotoUploadSchema().load(parts)
    return upload


@blueprint.post("/photos")
@blueprint.doc(
    operationId="uploadPhoto",
    requestBody=describe_request_body(PhotoUploadSchema, "multipart/form-data"),
)
@blueprint.response(200, PhotoUploadResultSchema)
def upload_photo() -> dict[str, Any]:
    """Store a photo. Its answer or work order may arrive later."""
    upload = read_photo_upload()
    store_photo(
        get_current_login().user,
        upload["id"],
        upload["owner_type"],
        upload["owner_id"],
        upload["taken_at"],
        upload["file"].stream,
    )
    return {"server_id": upload["id"], "remote_url": f"{PHOTO_URL_PREFIX}{upload['id']}"}


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.doc(operationId="downloadPhoto")
@blueprint.arguments(PhotoQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def download_photo(photo_id: UUID, size: str | None = None) -> Response:
    """Download a photo or its thumbnail."""
    return send_file(get_stored_photo_path(photo_id, is_thumbnail=size == "thumbnail"))
