"""The API's endpoints, and /switches."""

from datetime import UTC, datetime
from uuid import UUID

from flask import Blueprint, Response, request

from dev.fake_server import uploads
from dev.fake_server.site import FakeLogin, Record
from dev.fake_server.state import get_state
from dev.fake_server.switches import Switches, SwitchesSchema
from walkdown.api.blueprint import read_json_body
from walkdown.api.photos import read_photo_upload
from walkdown.api.tokens import ACCESS_TOKEN_LIFETIME
from walkdown.errors import NotFoundError
from walkdown.schemas.auth import CredentialsSchema, RefreshTokenSchema, SessionSchema
from walkdown.schemas.base import UploadResultSchema
from walkdown.schemas.comments import CommentUploadSchema
from walkdown.schemas.downloads import PAGE_SCHEMAS
from walkdown.schemas.inspections import InspectionUploadResultSchema, InspectionUploadSchema
from walkdown.schemas.photos import PhotoUploadResultSchema
from walkdown.schemas.work_orders import WorkOrderMutationResultSchema, WorkOrderMutationSchema

api_blueprint = Blueprint("api", __name__)
switches_blueprint = Blueprint("switches", __name__)


def get_current_login() -> FakeLogin:
    return get_state().get_login(access_token=request.authorization and request.authorization.token)


def dump_session(login: FakeLogin) -> Record:
    return SessionSchema().dump(
        {
            "access_token": login.access_token,
            "refresh_token": login.refresh_token,
            "expires_at": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
            "user_id": login.user.id,
            "username": login.user.username,
            "display_name": login.user.display_name,
            "tenant_id": login.site.id,
            "tenant": login.site.tenant,
        }
    )


@api_blueprint.post("/auth/login")
def sign_in() -> Record:
    return dump_session(get_state().sign_in(**CredentialsSchema().load(read_json_body())))


@api_blueprint.post("/auth/refresh")
def refresh_session() -> Record:
    return dump_session(get_state().get_login(**RefreshTokenSchema().load(read_json_body())))


@api_blueprint.post("/auth/logout")
def sign_out() -> Record:
    get_state().sign_out(**RefreshTokenSchema().load(read_json_body()))
    return {}


@api_blueprint.get(f"/sync/<any({', '.join(PAGE_SCHEMAS)}):entity_name>")
def download_page(entity_name: str) -> Record:
    login = get_current_login()
    page = login.site.get_page(login.user, entity_name, request.args.get("since"))
    return PAGE_SCHEMAS[entity_name]().dump(page)


@api_blueprint.post("/photos")
def upload_photo() -> Record:
    result = uploads.store_photo(get_current_login(), read_photo_upload())
    return PhotoUploadResultSchema().dump(result)


@api_blueprint.get("/photos/<uuid:photo_id>")
def download_photo(photo_id: UUID) -> Response:
    file = get_current_login().site.files_by_photo_id.get(photo_id)
    if file is None:
        raise NotFoundError
    is_thumbnail = request.args.get("size") == "thumbnail"
    return Response(file.thumbnail_jpeg if is_thumbnail else file.jpeg, mimetype="image/jpeg")


@api_blueprint.post("/comments")
def upload_comment() -> Record:
    login = get_current_login()
    upload = CommentUploadSchema().load(read_json_body())
    return UploadResultSchema().dump(uploads.store_comment(login, upload))


@api_blueprint.post("/workorders")
def upload_work_order() -> Record:
    login = get_current_login()
    mutation = WorkOrderMutationSchema().load(read_json_body())
    get_state().switches.check_work_order(mutation["id"])
    return WorkOrderMutationResultSchema().dump(uploads.store_mutation(login, mutation))


@api_blueprint.post("/inspections")
def upload_inspection() -> Record:
    login = get_current_login()
    upload = InspectionUploadSchema().load(read_json_body())
    return InspectionUploadResultSchema().dump(uploads.store_inspection(login, upload))


@switches_blueprint.put("/switches")
def replace_switches() -> Record:
    """Set the switches in the body, and turn the others off."""
    get_state().switches = Switches(**SwitchesSchema().load(read_json_body()))
    return SwitchesSchema().dump(get_state().switches)
