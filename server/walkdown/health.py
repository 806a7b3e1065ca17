"""Liveness and readiness endpoints for process supervisors and load balancers."""

import os
from http import HTTPStatus

from flask import Blueprint, current_app
from flask.typing import ResponseReturnValue
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from walkdown.config import REDIS_CLIENT_OPTIONS
from walkdown.extensions import db

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
def get_liveness() -> ResponseReturnValue:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> ResponseReturnValue:
    checks = {
        "database": _is_database_reachable(),
        "mediaRoot": os.access(current_app.config["MEDIA_ROOT"], os.W_OK),
        "redis": _is_redis_reachable(),
    }
    if not (checks["database"] and checks["mediaRoot"]):
        return {"status": "unavailable", "checks": checks}, HTTPStatus.SERVICE_UNAVAILABLE
    # Uploads succeed without Redis, so its outage must not take the process out of rotation.
    return {"status": "ok" if checks["redis"] else "degraded", "checks": checks}


def _is_database_reachable() -> bool:
    try:
        db.session.execute(select(1))
    except SQLAlchemyError:
        return False
    return True


def _is_redis_reachable() -> bool:
    redis_url = current_app.config["REDIS_URL"]
    if redis_url is None:
        return True
    try:
        with Redis.from_url(redis_url, **REDIS_CLIENT_OPTIONS) as client:
            client.ping()
    except RedisError:
        return False
    return True
