"""Runs the site's background tasks in development, with Redis or without it."""

import os
import subprocess
import sys
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask
from redis import Redis, RedisError

from dev.database import REPOSITORY_ROOT, PrerequisiteError
from dev.settings import DATA_DIRECTORY

IN_PROCESS_INTERVAL_SECONDS = 30


@contextmanager
def run_celery_worker(app: Flask) -> Iterator[None]:
    """Run a Celery worker, with its scheduler, as a child process."""
    _check_redis(app.config["REDIS_URL"])
    command = [
        *[sys.executable, "-m", "celery", "--app=dev.worker", "--quiet", "worker"],
        *["--concurrency=1", "--beat", f"--schedule={DATA_DIRECTORY / 'celerybeat-schedule'}"],
    ]
    environment = {**os.environ, "MAIL_PORT": str(app.config["MAIL_PORT"])}
    with subprocess.Popen(command, cwd=REPOSITORY_ROOT, env=environment) as worker:
        try:
            yield
        finally:
            worker.terminate()


@contextmanager
def run_periodic_tasks_in_process(app: Flask) -> Iterator[None]:
    """Stand in for Celery's scheduler: run every periodic task now and at a fixed interval."""
    celery_app = app.extensions["celery"]
    stop_event = threading.Event()

    def run_until_stopped() -> None:
        while not stop_event.is_set():
            for entry in celery_app.conf.beat_schedule.values():
                celery_app.tasks[entry["task"]].apply()
            stop_event.wait(IN_PROCESS_INTERVAL_SECONDS)

    thread = threading.Thread(target=run_until_stopped, daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def _check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url) as client:
            client.ping()
    except (RedisError, ValueError) as error:
        raise PrerequisiteError(
            f"Cannot connect to Redis ({error}). Start it, or unset REDIS_URL."
        ) from None
