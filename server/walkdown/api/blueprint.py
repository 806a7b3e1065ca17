"""The blueprint class of the API, and its request parsing."""

from typing import Any, NoReturn

import orjson
from flask import Request, Response, request
from flask_smorest import Blueprint
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from walkdown.domain.limits import MAX_JSON_BYTES
from walkdown.errors import ServiceError, ValidationFailedError


def read_json_body() -> dict[str, Any]:
    request.max_content_length = MAX_JSON_BYTES
    try:
        body = orjson.loads(request.get_data())
    except orjson.JSONDecodeError as error:
        raise ServiceError(f"The request body is not valid JSON: {error}") from error
    if not isinstance(body, dict):
        raise ServiceError("The request body must be a JSON object.")
    return body


def create_json_response(body: dict[str, Any]) -> Response:
    """Serialise a body that already has its JSON shape, bypassing marshmallow for speed."""
    return Response(orjson.dumps(body, option=orjson.OPT_UTC_Z), mimetype="application/json")


def describe_request_body(schema: type[Schema], content_type: str) -> dict[str, Any]:
    """Return the OpenAPI `requestBody` of a view that loads `schema` itself."""
    return {"required": True, "content": {content_type: {"schema": schema}}}


def forbid_caching(response: Response) -> Response:
    """Keep `response` out of iOS's HTTP disk cache, which would outlive sign-out."""
    response.headers["Cache-Control"] = "no-store"
    return response


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> dict[str, Any]:
        return read_json_body()

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under the location of the arguments, such as "json".
        messages_by_location: dict[str, Any] = error.messages_dict
        [messages] = messages_by_location.values()
        raise ValidationFailedError.for_errors(messages)


class ApiBlueprint(Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = ArgumentParser()

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.after_request(forbid_caching)
