"""The pool of database connections."""

from collections import deque
from contextlib import suppress
from threading import Event
from typing import Any

from sqlalchemy.pool import ConnectionPoolEntry, QueuePool


class FairQueuePool(QueuePool):
    """Gives out connections in the order in which they were requested.

    QueuePool lets a new request take a returned connection ahead of those that are waiting. Under
    sustained load, some requests then wait until they time out while newer ones succeed.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self._waiters: deque[Event] = deque()

    def _do_get(self) -> ConnectionPoolEntry:
        waiter = Event()
        self._waiters.append(waiter)
        try:
            if self._waiters[0] is not waiter:
                waiter.wait(self.timeout())
            return super()._do_get()
        finally:
            self._waiters.remove(waiter)
            with suppress(IndexError):
                self._waiters[0].set()
