from flask import Response
from marshmallow import Schema

from walkdown.api.blueprint import ApiBlueprint, create_json_response
from walkdown.api.tokens import get_current_login, require_access_token
from walkdown.schemas.downloads import PAGE_SCHEMAS, DownloadQuerySchema
from walkdown.services.downloads import get_download_page

blueprint = ApiBlueprint("downloads", __name__, url_prefix="/sync", description="Changed records")
blueprint.before_request(require_access_token)


def _add_download_route(entity_name: str, page_schema: type[Schema]) -> None:
    @blueprint.get(f"/{entity_name}", endpoint=f"download_{entity_name}")
    @blueprint.doc(operationId=f"download{page_schema.__name__.removesuffix('Schema')}")
    @blueprint.arguments(DownloadQuerySchema, location="query", as_kwargs=True)
    @blueprint.response(200, page_schema)
    def download_page(since: str | None = None) -> Response:
        """Download up to 1,000 records that changed after `since`."""
        return create_json_response(get_download_page(get_current_login().user, entity_name, since))


for _entity_name, _page_schema in PAGE_SCHEMAS.items():
    _add_download_route(_entity_name, _page_schema)
