"""Base class and field types of the API's schemas."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_AGE_MS = 10 * 365 * 24 * 60 * 60 * 1000


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )


class EmptyPayload(Schema):
    pass


class PartialUpdate(Schema):
    """The body of a PATCH. A field that is omitted or null keeps its value."""

    def apply_to(self, row: object) -> None:
        for name, value in self.model_dump(by_alias=False, exclude_none=True).items():
            setattr(row, name, value)


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def reject_control_characters(value: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in value):
        raise ValueError("must not contain control characters")
    return value


Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=80),
    AfterValidator(reject_control_characters),
]
DeviceId = Annotated[
    str, StringConstraints(min_length=1, max_length=64), AfterValidator(reject_control_characters)
]
AgeMs = Annotated[int, Field(ge=0, le=MAX_AGE_MS)]
