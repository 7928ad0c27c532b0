from typing import Literal

from flask import Blueprint
from redis import Redis, RedisError
from sqlalchemy import select

from packreel.api.errors import ApiError, ErrorCode
from packreel.api.schemas import Schema
from packreel.api.validation import validate_route
from packreel.database import db
from packreel.settings import get_settings

REDIS_TIMEOUT_SEC = 2

blueprint = Blueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@validate_route(Health)
def check_health() -> Health:
    """Answer 200 if PostgreSQL and Redis do, otherwise 503."""
    db.session.execute(select(1))
    try:
        with Redis.from_url(get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SEC) as redis:
            redis.ping()
    except RedisError:
        raise ApiError(503, ErrorCode.UNAVAILABLE, "Redis is unavailable") from None
    return Health()
