from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy import exc

from tests.sync_helpers import wait_until
from walkdown.connection_pool import FairQueuePool


def test_new_request_does_not_overtake_a_waiting_one():
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0)
    served_names = []

    def use_connection(name):
        connection = pool.connect()
        served_names.append(name)
        connection.close()

    held_connection = pool.connect()
    with ThreadPoolExecutor() as executor:
        executor.submit(use_connection, "waiting")
        wait_until(lambda: pool._waiters)
        held_connection.close()
        use_connection("new")

    assert served_names == ["waiting", "new"]


def test_exhausted_pool_times_out():
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0, timeout=0.01)
    held_connection = pool.connect()

    with pytest.raises(exc.TimeoutError):
        pool.connect()

    held_connection.close()
