"""Entry point of `uvicorn roundbook.asgi:app`: Socket.IO, with Flask behind it."""

import gc
from typing import Any

import socketio
from a2wsgi import WSGIMiddleware

from roundbook.app import REQUEST_THREAD_COUNT, create_app
from roundbook.routes.sockets import create_socket_server

flask_app = create_app()
wsgi_app: Any = flask_app
socket_server, namespace = create_socket_server(flask_app)
# The objects of start-up live forever, so no garbage collection needs to scan them.
gc.freeze()

app = socketio.ASGIApp(
    socket_server,
    other_asgi_app=WSGIMiddleware(wsgi_app, workers=REQUEST_THREAD_COUNT),
    on_startup=namespace.start_session_watcher,
)
