"""The entry point of Celery's worker and scheduler."""

import os

from walkdown.app import create_app
from walkdown.config import load_settings

app = create_app(load_settings(os.environ)).extensions["celery"]
