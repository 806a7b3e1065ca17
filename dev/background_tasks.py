"""Runs the site's background tasks in development, with Redis or without it."""

import os
import subprocess
import sys
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from celery import Celery
from celery.schedules import maybe_schedule
from flask import Flask
from redis import Redis, RedisError

from dev.database import REPOSITORY_ROOT, PrerequisiteError
from dev.settings import DATA_DIRECTORY

POLL_INTERVAL_SECONDS = 1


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
    """Stand in for Celery's scheduler: run each periodic task now, and then whenever it is due."""
    stop_event = threading.Event()
    thread = threading.Thread(target=_run_schedule, args=[app.extensions["celery"], stop_event])
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def _run_schedule(celery_app: Celery, stop_event: threading.Event) -> None:
    last_run_times = {}
    while not stop_event.wait(POLL_INTERVAL_SECONDS):
        for name, entry in celery_app.conf.beat_schedule.items():
            schedule = maybe_schedule(entry["schedule"], app=celery_app)
            if name not in last_run_times or schedule.is_due(last_run_times[name]).is_due:
                last_run_times[name] = celery_app.now()
                celery_app.tasks[entry["task"]].apply()


def _check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url) as client:
            client.ping()
    except (RedisError, ValueError) as error:
        raise PrerequisiteError(
            f"Cannot connect to Redis ({error}). Start it, or unset REDIS_URL."
        ) from None
