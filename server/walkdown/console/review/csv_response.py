from collections.abc import Iterable, Sequence

from flask import Response, stream_with_context

from walkdown.console.access import get_tenant
from walkdown.services.review.csv_stream import stream_csv


def build_csv_response(base_name: str, rows: Iterable[Sequence[object]]) -> Response:
    file_name = f"{base_name}-{get_tenant().today}.csv"
    response = Response(stream_with_context(stream_csv(rows)), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
