"""Throwaway databases on the PostgreSQL server of DATABASE_URL, and settings that use them."""

import os
import socket
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from flask_migrate import upgrade
from redis import Redis
from sqlalchemy import make_url

from roundbook.config import Settings

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def get_database_url(database_name):
    return make_url(SERVER_URL).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_database():
    name = f"roundbook_test_{uuid4().hex}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
    try:
        yield get_database_url(name)
    finally:
        with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
        with Redis.from_url(REDIS_URL) as redis:
            for key in redis.scan_iter(f"*{name}*"):
                redis.delete(key)


def build_settings(database_url, smtp_url, media_root):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        smtp_url=smtp_url,
        mail_from="Roundbook <roundbook@example.com>",
        secret_key=uuid4().hex,
        media_root=media_root,
        public_url="https://roundbook.example.com",
    )


def migrate_database(app):
    with app.app_context():
        upgrade()
