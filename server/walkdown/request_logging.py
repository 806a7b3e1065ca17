"""One log line for each request. Query strings, headers and bodies are never logged."""

import logging
import time
from urllib.parse import quote
from uuid import uuid4

from flask import Flask, Response, g, request

REQUEST_ID_HEADER = "X-Request-Id"

logger = logging.getLogger(__name__)


def register_request_logging(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    request_id = uuid4().hex
    response.headers[REQUEST_ID_HEADER] = request_id
    is_successful_probe = request.blueprint == "health" and response.status_code == 200
    logger.log(
        logging.DEBUG if is_successful_probe else logging.INFO,
        "method=%s host=%s path=%s status=%d duration_ms=%.0f client=%s request_id=%s",
        request.method,
        # Percent-encoding keeps a client from forging fields or lines in the log.
        quote(request.host, safe=":"),
        quote(request.path),
        response.status_code,
        (time.perf_counter() - g.request_start_time) * 1000,
        request.remote_addr,
        request_id,
    )
    return response
