"""Production settings for `gunicorn --config python:tillfinch.gunicorn_config`."""

wsgi_app = "tillfinch.wsgi:app"
# A thread-based worker would spend one thread on each open WebSocket.
worker_class = "gevent"
workers = 2
worker_connections = 2000
keepalive = 65
graceful_timeout = 10
