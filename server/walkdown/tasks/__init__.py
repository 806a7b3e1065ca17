"""Celery's configuration and periodic schedule."""

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from walkdown.config import REDIS_TIMEOUT_SECONDS
from walkdown.tasks.notices import enqueue_due_notices
from walkdown.tasks.occurrences import enqueue_occurrence_generation

TASK_TIME_LIMIT_SECONDS = 10 * 60


def register_tasks(app: Flask) -> None:
    """Create the Celery application as `app.extensions["celery"]`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    redis_url = app.config["REDIS_URL"]
    retry_seconds = app.config["NOTICE_RETRY_SECONDS"]
    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=redis_url or "memory://localhost",
        # A worker waits for the broker indefinitely. A publisher does not retry, because
        # PostgreSQL records what is pending and the periodic tasks queue it again.
        broker_connection_max_retries=None,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            # With emulation, Celery 5.7 exits if Redis stops while it holds a prefetched task.
            "ack_emulation": False,
        },
        task_publish_retry=False,
        task_always_eager=redis_url is None,
        task_ignore_result=True,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        beat_schedule={
            "enqueue-due-notices": {
                "task": enqueue_due_notices.name,
                "schedule": retry_seconds,
                # Without an expiry, these would accumulate while no worker is running.
                "options": {"expires": retry_seconds},
            },
            # Hourly, because each site's date changes at midnight in its own time zone.
            "enqueue-occurrence-generation": {
                "task": enqueue_occurrence_generation.name,
                "schedule": crontab(minute=5),
            },
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
