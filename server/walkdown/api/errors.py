"""Sends every error as `{code, message, errors?}`."""

from flask import Flask, Response, jsonify
from marshmallow import ValidationError
from werkzeug.exceptions import HTTPException

from walkdown.domain.limits import MAX_JSON_BYTES, MAX_PHOTO_BYTES
from walkdown.errors import ServiceError, ValidationFailedError

CODES_BY_STATUS = {404: "not_found", 413: "payload_too_large", 429: "rate_limited"}
MESSAGES_BY_STATUS = {
    413: (
        f"The site accepts at most {MAX_JSON_BYTES // 2**20} MB of JSON,"
        f" or a photo of {MAX_PHOTO_BYTES // 2**20} MB."
    ),
    500: "The site had a problem. Try again later.",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ServiceError, handle_service_error)
    app.register_error_handler(ValidationError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)


def handle_service_error(error: ServiceError) -> tuple[Response, int]:
    details = {"errors": error.errors} if error.errors else {}
    return jsonify(code=error.code, message=error.message, **details), error.status_code


def handle_validation_error(error: ValidationError) -> tuple[Response, int]:
    return handle_service_error(ValidationFailedError.for_errors(error.messages_dict))


def handle_http_exception(error: HTTPException) -> tuple[Response, int]:
    status_code = error.code or 500
    default_code = "server_error" if status_code >= 500 else "bad_request"
    response = jsonify(
        code=CODES_BY_STATUS.get(status_code, default_code),
        message=MESSAGES_BY_STATUS.get(status_code, error.description),
    )
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response, status_code
