"""The marshmallow schemas that validate requests and generate openapi.json."""
