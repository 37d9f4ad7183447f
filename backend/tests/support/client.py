import hashlib
from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from pydantic_core import to_jsonable_python


def build_entry(table, op, payload=None, row_id=None):
    """Build an outbox entry. `payload` may hold UUIDs, dates and decimals."""
    return to_jsonable_python(
        {
            "id": uuid4(),
            "table": table,
            "row_id": row_id or uuid4(),
            "op": op,
            "payload": payload or {},
            "created_at": datetime.now(UTC),
        }
    )


def build_file_metadata(content=b"file content", **overrides):
    return {
        "id": str(uuid4()),
        "kind": "photo",
        "file_name": "label.jpg",
        "mime_type": "image/jpeg",
        "size_bytes": len(content),
        "sha256": hashlib.sha256(content).hexdigest(),
    } | overrides


def get_payloads(changes, table):
    return [change["payload"] for change in changes if change["table"] == table]


class ApiClient:
    """Calls the API as one member."""

    def __init__(self, app, user, token):
        self.user = user
        self.token = token
        self._client = app.test_client()

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self._client.open(path, method=method, headers=headers, **options)

    def get(self, path, **options):
        return self.send_request("GET", path, **options)

    def post(self, path, **options):
        return self.send_request("POST", path, **options)

    def push_entries(self, entries):
        """Return the whole response body."""
        response = self.post("/sync/push", json={"entries": entries})
        assert response.status_code == 200, response.text
        return response.json

    def push_entry(self, entry):
        """Return the entry's result."""
        return self.push_entries([entry])["results"][0]

    def pull_page(self, since=None):
        response = self.get("/sync/pull", query_string={"since": since})
        assert response.status_code == 200, response.text
        return response.json

    def pull_changes(self, since=None):
        """Return the changes of every page."""
        page = self.pull_page(since)
        return page["changes"] + (self.pull_changes(page["cursor"]) if page["has_more"] else [])

    def upload_file(self, attachment_id, content):
        form = {
            "id": str(attachment_id),
            "sha256": hashlib.sha256(content).hexdigest(),
            "file": (BytesIO(content), "file"),
        }
        return self.post("/attachments", data=form)
