"""Real Redis, gunicorn and Celery processes, on free loopback ports."""

import os
import signal
import subprocess
import sys

import requests

from dev.smtp_sink import find_free_port
from tests.sync_helpers import wait_until

TIMEOUT_SECONDS = 90


class ServiceProcess:
    """A process that a test can kill and start again. Its output goes to `directory`."""

    def __init__(self, command, directory, ready_text, environment=None):
        self.command = command
        self.directory = directory
        self.ready_text = ready_text
        self.environment = environment
        self.log_path = directory / "output.log"
        self.process = None

    def start(self):
        """Start the process unless it is running, and wait until it logs `ready_text`."""
        if self.process is not None:
            return
        with self.log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        wait_until(self.is_ready, TIMEOUT_SECONDS)

    def is_ready(self):
        assert self.process.poll() is None, self.read_log()
        return self.ready_text in self.read_log()

    def suspend(self):
        """Leave the process accepting connections but answering nothing."""
        os.killpg(self.process.pid, signal.SIGSTOP)

    def kill(self):
        """End the process and its children without cleanup, as a crash does."""
        if self.process is not None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
            self.process = None

    def read_log(self):
        return self.log_path.read_text()

    def __enter__(self):
        return self

    def __exit__(self, *exception_info):
        self.kill()


class RedisServer(ServiceProcess):
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, directory, "Ready to accept connections")


class WebServer(ServiceProcess):
    def __init__(self, directory, environment):
        address = f"127.0.0.1:{find_free_port()}"
        self.url = f"http://{address}"
        options = ["--worker-class=gevent", f"--bind={address}", "--no-control-socket"]
        command = [sys.executable, "-m", "gunicorn", *options, "walkdown.wsgi:app"]
        super().__init__(command, directory, "Booting worker", environment)

    def is_ready(self):
        return super().is_ready() and requests.get(f"{self.url}/health", timeout=TIMEOUT_SECONDS).ok


class CeleryWorker(ServiceProcess):
    """Two worker processes and the scheduler."""

    def __init__(self, directory, environment):
        options = ["--beat", "--concurrency=2", "--loglevel=INFO", "--without-mingle"]
        command = [sys.executable, "-m", "celery", "--app=walkdown.worker", "worker", *options]
        super().__init__(command, directory, " ready.", environment)
