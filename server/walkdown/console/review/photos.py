from uuid import UUID

from flask import Blueprint, Response, request, send_file

from walkdown.services.photos import get_stored_photo_path

blueprint = Blueprint("photos", __name__)


@blueprint.get("/photos/<uuid:photo_id>")
def show_photo(photo_id: UUID) -> Response:
    is_thumbnail = request.args.get("size") == "thumbnail"
    response = send_file(get_stored_photo_path(photo_id, is_thumbnail))
    # A photo never changes, but a shared cache must not hold it.
    response.headers["Cache-Control"] = "private, max-age=86400"
    return response
