"""The Celery entry point that `dev.server` starts when REDIS_URL is set."""

import os

from dev.settings import build_development_settings
from walkdown.app import create_app

settings = build_development_settings(
    redis_url=os.environ["REDIS_URL"], mail_port=int(os.environ["MAIL_PORT"])
)
app = create_app(settings).extensions["celery"]
