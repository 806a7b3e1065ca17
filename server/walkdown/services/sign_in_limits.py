"""Rate limits on failed sign-ins, shared by the API and the console."""

import hashlib
import logging
import math
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from flask_limiter.util import get_remote_address
from limits import RateLimitItem, parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError
from werkzeug.exceptions import TooManyRequests

from walkdown.extensions import limiter

# A refused attempt is not counted, so one person can use only a small part of the two wider
# limits: a forgotten password locks out neither other users nor that user elsewhere.
USER_AT_ADDRESS_LIMIT = parse("10 per 15 minutes")
USER_LIMIT = parse("100 per 15 minutes")
ADDRESS_LIMIT = parse("500 per 15 minutes")

logger = logging.getLogger(__name__)
_in_process_limiter = FixedWindowRateLimiter(MemoryStorage())


@contextmanager
def limit_failed_sign_ins(tenant_id: UUID, username: str) -> Iterator[None]:
    """Count an exception in the block as a failed sign-in of `username`.

    Raises TooManyRequests instead of running the block when a limit has been reached.
    """
    limits_by_key = _build_limits(tenant_id, username)
    rate_limiter = limiter.limiter
    try:
        _enforce_limits(rate_limiter, limits_by_key)
    except RedisError:
        logger.warning("Redis is unavailable; sign-in limits apply to this process only")
        rate_limiter = _in_process_limiter
        _enforce_limits(rate_limiter, limits_by_key)

    try:
        yield
    except Exception:
        with suppress(RedisError):
            for key, limit in limits_by_key.items():
                rate_limiter.hit(limit, key)
        raise


def _build_limits(tenant_id: UUID, username: str) -> dict[str, RateLimitItem]:
    # Hashed, because `username` has any length and is sometimes a password in the wrong field.
    user_key = hashlib.sha256(f"{tenant_id}/{username.casefold()}".encode()).hexdigest()
    address = get_remote_address()
    return {
        f"sign-in/{user_key}/{address}": USER_AT_ADDRESS_LIMIT,
        f"sign-in/{user_key}": USER_LIMIT,
        f"sign-in/{address}": ADDRESS_LIMIT,
    }


def _enforce_limits(rate_limiter: RateLimiter, limits_by_key: dict[str, RateLimitItem]) -> None:
    for key, limit in limits_by_key.items():
        window = rate_limiter.get_window_stats(limit, key)
        if window.remaining == 0:
            raise TooManyRequests(retry_after=math.ceil(window.reset_time - time.time()))
