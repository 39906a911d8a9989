"""Serves Socket.IO, and Django on every other path."""

import gc
import os

import socketio
from a2wsgi import WSGIMiddleware
from django.core.wsgi import get_wsgi_application

# At Python's default, the garbage collector scans a page's rows several times in each request.
GC_ALLOCATION_THRESHOLD = 20_000

gc.set_threshold(GC_ALLOCATION_THRESHOLD)
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Django's own ASGI handler opens a MySQL connection for each request. WSGI threads keep theirs.
django_application = WSGIMiddleware(get_wsgi_application())  # type: ignore[arg-type]

# This imports models, so it must follow Django's set-up above.
from neighborly.api.sockets.server import socket_server, start_token_checks  # noqa: E402

application = socketio.ASGIApp(
    socket_server, other_asgi_app=django_application, on_startup=start_token_checks
)
