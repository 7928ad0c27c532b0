"""Request validation from route annotations, and the route metadata for the OpenAPI file."""

from collections.abc import Callable
from typing import Any, TypeVar

import flask
from flask import request
from pydantic import BaseModel, ValidationError
from spectree import Response, SpecTree
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from packreel.api.errors import ErrorResponse, InvalidRequestError

FORM_MIMETYPES = ("application/x-www-form-urlencoded", "multipart/form-data")

Model = TypeVar("Model", bound=BaseModel)
Route = TypeVar("Route", bound=Callable[..., Any])


def raise_validation_error(
    _request: object, _response: object, error: Exception | None, *_arguments: object
) -> None:
    """Replace SpecTree's reply, which echoes the input: that can be a password."""
    if isinstance(error, ValidationError):
        raise InvalidRequestError(error)


spec_tree = SpecTree(
    "flask",
    title="Packreel API",
    version="1",
    before=raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
)


def validate_route(
    response_schema: type[BaseModel] | None, *statuses: int
) -> Callable[[Callable[..., object]], Callable[..., flask.Response]]:
    """Validate the `json`, `query` and `headers` parameters, and serialize the response.

    `statuses` defaults to 200, or to 204 if `response_schema` is None.
    """
    default_status = 200 if response_schema else 204
    schemas = {f"HTTP_{status}": response_schema for status in statuses or [default_status]}
    return spec_tree.validate(resp=Response(**schemas))


def parse_payload(schema: type[Model], payload: object) -> Model:
    try:
        return schema.model_validate(payload)
    except ValidationError as error:
        raise InvalidRequestError(error) from None


def document_file_response(mimetype: str) -> Callable[[Route], Route]:
    """Mark a route that streams a file. `validate_route` would read it all into memory."""

    def mark_route(route: Route) -> Route:
        vars(route)["response_mimetype"] = mimetype
        return route

    return mark_route


def reject_form_body() -> None:
    """SpecTree skips JSON validation for a form body, and would pass None to the route."""
    route = flask.current_app.view_functions.get(request.endpoint or "")
    expects_json = "json" in getattr(route, "__annotations__", {})
    if expects_json and request.mimetype in FORM_MIMETYPES:
        raise UnsupportedMediaType(f"Content-Type {request.mimetype} is not supported")


def reject_malformed_json() -> None:
    """SpecTree reads malformed JSON as `{}`, which is a valid body for a PATCH."""
    if request.is_json and request.content_length:
        try:
            request.get_json()
        except RecursionError:
            raise BadRequest("JSON body is nested too deeply") from None
