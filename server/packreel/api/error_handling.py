"""Converts any exception to the API's error shape."""

import logging

from flask import Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from packreel.api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case HTTPException(code=int(status)):
            code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
            return ApiError(status, code, exception.description or exception.name)
        case OperationalError() | PoolTimeoutError():
            logger.error("database is unavailable: %s", exception)
            return ApiError(503, ErrorCode.UNAVAILABLE, "database is unavailable")
        case _:
            logger.error("unhandled exception", exc_info=exception)
            return ApiError(500, ErrorCode.INTERNAL_ERROR, "internal server error")


def create_error_response(exception: Exception) -> Response:
    error = convert_exception(exception)
    response = jsonify(error.response.model_dump(mode="json"))
    response.status_code = error.status
    if isinstance(exception, HTTPException):
        # Keeps Allow, Retry-After and Content-Range.
        response.headers.extend(
            [(name, value) for name, value in exception.get_headers() if name != "Content-Type"]
        )
    return response
