"""Gunicorn settings. It reads WEB_CONCURRENCY (processes) and PORT from the environment itself."""

wsgi_app = "understory.wsgi:app"

# An open websocket occupies one thread, and threads start on demand.
worker_class = "gthread"
threads = 1000
worker_connections = 2000

# Longer than a proxy's usual idle timeout, so that the proxy closes a connection first.
keepalive = 75
# Open websockets never finish, so a shutdown takes this long whenever one is connected.
graceful_timeout = 10
control_socket_disable = True
