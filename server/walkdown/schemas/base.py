"""The base schema, and the fields and responses that several resources share."""

from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from walkdown.domain.text import is_storable_text, trim_text

MAX_INTEGER = 2**31 - 1


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class CamelCaseSchema(Schema):
    """Maps camelCase JSON to snake_case. Unknown keys are ignored, so that newer apps can sync."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


class StorableString(fields.String):
    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if not is_storable_text(text):
            raise ValidationError("The text contains a character that cannot be stored.")
        return text


class TrimmedString(StorableString):
    """Users' text. Its length is checked after trimming."""

    def __init__(self, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        length_range = f"{min_length} to" if min_length else "at most"
        error = f"Enter {length_range} {max_length:,} characters."
        super().__init__(
            validate=validate.Length(min_length or None, max_length, error=error),
            error_messages={"required": error, "null": error},
            **kwargs,
        )

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return trim_text(super()._deserialize(*args, **kwargs))


class BoundedList(fields.List[Any]):
    """A list whose length is checked before its items, so that a huge one is refused quickly."""

    def __init__(self, item_field: fields.Field[Any], max_length: int, **kwargs: Any) -> None:
        error = f"The list can have at most {max_length:,} items."
        self.validate_length = validate.Length(max=max_length, error=error)
        super().__init__(item_field, validate=self.validate_length, **kwargs)

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.validate_length(value)
        return super()._deserialize(value, *args, **kwargs)


class VersionNumber(fields.Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(1, MAX_INTEGER), **kwargs)


class ErrorSchema(CamelCaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    errors = fields.Dict(metadata={"description": "Lists of messages, nested by field name."})


class UploadResultSchema(CamelCaseSchema):
    server_id = fields.UUID(required=True, metadata={"description": "Echoes the record's `id`."})
