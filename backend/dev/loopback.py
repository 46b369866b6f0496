"""Minimal loopback peers for the SMTP and S3 adapters."""

from collections.abc import Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler
from socketserver import StreamRequestHandler, TCPServer, ThreadingTCPServer
from threading import Thread
from typing import TypeVar

Server = TypeVar("Server", bound=TCPServer)


@contextmanager
def serve_in_thread(server: Server) -> Iterator[Server]:
    with server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()


class SmtpServer(ThreadingTCPServer):
    """Keeps each message, and refuses recipients whose address contains "refused"."""

    daemon_threads = True

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _SmtpHandler)
        self.messages: list[bytes] = []


class _SmtpHandler(StreamRequestHandler):
    server: SmtpServer

    def handle(self) -> None:
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            if line.lower().startswith(b"quit"):
                return
            if line.lower().startswith(b"data"):
                self.wfile.write(b"354 continue\r\n")
                self.server.messages.append(b"".join(iter(self.rfile.readline, b".\r\n")))
            self.wfile.write(b"550 no\r\n" if b"refused" in line else b"250 ok\r\n")


class ObjectStoreServer(ThreadingTCPServer):
    """Keeps objects in memory, by path. It does not check signatures."""

    daemon_threads = True

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _ObjectStoreHandler)
        self.objects: dict[str, bytes] = {}


class _ObjectStoreHandler(BaseHTTPRequestHandler):
    server: ObjectStoreServer
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_PUT(self) -> None:
        self.server.objects[self.path] = self.rfile.read(int(self.headers["Content-Length"]))
        self._send_body(b"")

    def do_GET(self) -> None:
        self._send_body(self.server.objects[self.path])

    def do_DELETE(self) -> None:
        del self.server.objects[self.path]
        self._send_body(b"")

    def log_request(self, *_: object) -> None:
        """Keep access lines out of the caller's output."""

    def _send_body(self, body: bytes) -> None:
        self.send_response(200)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)
