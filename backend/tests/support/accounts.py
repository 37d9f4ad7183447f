import re
from uuid import uuid4

from roundbook.controllers.sessions import create_session
from roundbook.database.base import db
from tests.support.client import ApiClient


def create_unique_email():
    return f"{uuid4().hex}@example.com"


def create_anonymous_client(app):
    """Each client has its own IPv6 address, and so its own rate limits."""
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = f"2001:db8::{uuid4().bytes[:8].hex(':', 2)}"
    return client


def create_newcomer_client(app, email):
    """A client whose address is verified but belongs to no organisation."""
    with app.app_context():
        token = create_session(email)
        db.session.commit()
    return ApiClient(app, None, token)


def get_mail_body(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


def extract_code(message):
    return re.search(r"\b\d{6}\b", get_mail_body(message)).group()
