"""Celery's configuration and periodic schedule."""

from celery import Celery, Task
from flask import Flask

from walkdown.config import REDIS_CLIENT_OPTIONS


def register_tasks(app: Flask) -> None:
    """Create the Celery application as `app.extensions["celery"]`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    redis_url = app.config["REDIS_URL"]
    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=redis_url or "memory://",
        task_always_eager=redis_url is None,
        task_ignore_result=True,
        # An upload must not wait for an unavailable broker.
        task_publish_retry=False,
        broker_transport_options={**REDIS_CLIENT_OPTIONS, "max_retries": 0},
        broker_connection_max_retries=None,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
