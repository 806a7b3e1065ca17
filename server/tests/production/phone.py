"""A signed-in client that calls a real server over the network."""

from contextlib import contextmanager

import requests
from socketio import SimpleClient

from tests.factories import PASSWORD
from tests.production.processes import TIMEOUT_SECONDS


def sign_in(site_url, username, password=PASSWORD):
    credentials = {"hostName": "localhost", "username": username, "password": password}
    return requests.post(f"{site_url}/auth/login", json=credentials, timeout=TIMEOUT_SECONDS)


class Phone:
    def __init__(self, site_url, user):
        self.site_url = site_url
        self.access_token = sign_in(site_url, user.username).json()["accessToken"]

    def upload(self, path, payload):
        """POST `payload`: as a multipart form when it has a file, and otherwise as JSON."""
        body = {"json": payload}
        if "file" in payload:
            fields = dict(payload)
            file, file_name = fields.pop("file")
            body = {"data": fields, "files": {"file": (file_name, file.getvalue())}}
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return requests.post(self.site_url + path, headers=headers, timeout=TIMEOUT_SECONDS, **body)

    @contextmanager
    def connect_socket(self, origin=None):
        """Connect to Socket.IO. React Native sends the site's own URL as the origin."""
        with SimpleClient(
            reconnection=False, websocket_extra_options={"origin": origin or self.site_url}
        ) as socket:
            socket.connect(
                self.site_url,
                auth={"token": self.access_token},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
            yield socket
