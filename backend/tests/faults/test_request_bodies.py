"""Bodies as they arrive through uvicorn, which Flask's test client bypasses."""

import json
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
import requests

from roundbook.app import MAX_JSON_BODY_BYTES
from tests.support.client import build_entry
from tests.support.processes import TIMEOUT_SECONDS


@pytest.fixture
def headers(admin_client):
    return {"Authorization": f"Bearer {admin_client.token}", "Content-Type": "application/json"}


@pytest.fixture
def connection(stack):
    connection = HTTPConnection(urlsplit(stack.api_url).netloc, timeout=TIMEOUT_SECONDS)
    yield connection
    connection.close()


def test_chunked_body_is_accepted(stack, headers):
    body = json.dumps({"entries": [build_entry("sites", "insert", {"name": "Depot"})]}).encode()

    response = requests.post(
        f"{stack.api_url}/sync/push", headers=headers, data=iter([body[:20], body[20:]])
    )

    assert response.json()["results"][0]["status"] == "accepted"


@pytest.mark.parametrize("path", ["/sync/push", "/attachments"])
def test_oversized_content_length_is_refused_before_the_body(connection, headers, path):
    if path == "/attachments":
        headers["Content-Type"] = "multipart/form-data; boundary=part"

    connection.request("POST", path, headers=headers | {"Content-Length": str(10**9)})

    assert json.load(connection.getresponse())["code"] == "payload_too_large"


def test_oversized_chunked_body_is_refused_before_its_end(connection, headers):
    connection.request("POST", "/sync/push", headers=headers | {"Transfer-Encoding": "chunked"})
    chunk = b" " * (MAX_JSON_BODY_BYTES + 1024 * 1024)

    connection.send(b"%x\r\n%b\r\n" % (len(chunk), chunk))

    assert json.load(connection.getresponse())["code"] == "payload_too_large"
