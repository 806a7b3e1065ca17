"""The entry point of gunicorn's gevent workers and of the `flask` command."""

import gc
import logging
import os
from dataclasses import replace

from walkdown.app import create_app
from walkdown.config import load_settings

logging.basicConfig(format="%(asctime)s %(levelname)s [%(process)d] %(name)s: %(message)s")

app = create_app(replace(load_settings(os.environ), socketio_async_mode="gevent"))

# Full garbage collections would otherwise scan every object that the imports created.
gc.freeze()
