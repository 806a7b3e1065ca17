"""Prints the OpenAPI document. It needs neither settings nor a database."""

import json

from flask import Flask

from walkdown.api import register_routes


def render_openapi_document() -> str:
    api = register_routes(Flask("walkdown", static_folder=None))
    return json.dumps(api.spec.to_dict(), indent=2)


if __name__ == "__main__":
    print(render_openapi_document())
