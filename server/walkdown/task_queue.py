"""Queues a Celery task once the transaction that it depends on has committed."""

import logging
from threading import Thread
from typing import TypeAlias
from uuid import UUID

from celery import Celery
from flask import current_app
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.orm import Session

from walkdown.extensions import db

# A task's name and its arguments.
TaskCall: TypeAlias = tuple[str, tuple[UUID, ...]]

SESSION_INFO_KEY = "task_calls"

logger = logging.getLogger(__name__)


def enqueue_after_commit(task_name: str, *record_ids: UUID) -> None:
    """Queue `task_name` when `db.session` commits, and not at all if it rolls back.

    The call is dropped when the broker is unavailable, so a periodic task must find the same work.
    """
    db.session.info.setdefault(SESSION_INFO_KEY, []).append((task_name, record_ids))


@event.listens_for(db.session, "after_commit")
def _enqueue_task_calls(session: Session) -> None:
    task_calls = session.info.pop(SESSION_INFO_KEY, None)
    if not task_calls:
        return
    celery_app = current_app.extensions["celery"]
    if celery_app.conf.task_always_eager:
        _publish_task_calls(celery_app, task_calls)
    else:
        # In a thread, so that the request never waits for an unresponsive broker.
        Thread(target=_publish_task_calls, args=[celery_app, task_calls]).start()


@event.listens_for(db.session, "after_rollback")
def _discard_task_calls(session: Session) -> None:
    session.info.pop(SESSION_INFO_KEY, None)


def _publish_task_calls(celery_app: Celery, task_calls: list[TaskCall]) -> None:
    try:
        for task_name, record_ids in task_calls:
            celery_app.tasks[task_name].delay(*record_ids)
    except OperationalError as error:
        logger.warning("Cannot queue a task because the broker is unavailable: %s", error)
