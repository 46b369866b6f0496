"""Minimal loopback peers for the real adapters."""

import json
import socket
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread

import simple_websocket


@contextmanager
def serve_in_thread(handler_class, **attributes):
    with ThreadingTCPServer(("127.0.0.1", 0), handler_class) as server:
        server.daemon_threads = True
        vars(server).update(attributes)
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()


@contextmanager
def reserve_refusing_port():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        yield unlistening_socket.getsockname()[1]


class SmtpHandler(StreamRequestHandler):
    """Appends to server.messages, and refuses recipients whose address contains "refused"."""

    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            if line.lower().startswith(b"quit"):
                return
            if line.lower().startswith(b"data"):
                self.wfile.write(b"354 continue\r\n")
                self.server.messages.append(b"".join(iter(self.rfile.readline, b".\r\n")))
            self.wfile.write(b"550 no\r\n" if b"refused" in line else b"250 ok\r\n")


class ObjectStoreHandler(BaseHTTPRequestHandler):
    """Keeps objects in server.objects. It does not check signatures."""

    protocol_version = "HTTP/1.1"

    def do_PUT(self):
        self.server.objects[self.path] = self.rfile.read(int(self.headers["Content-Length"]))
        self._send_body(b"")

    def do_GET(self):
        self._send_body(self.server.objects[self.path])

    def do_DELETE(self):
        del self.server.objects[self.path]
        self._send_body(b"")

    def _send_body(self, body):
        self.send_response(200)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


class LiveConnection:
    """A Socket.IO client. Packet types: 40 connect, 41 disconnect, 42 event, 44 refusal."""

    def __init__(self, port, auth):
        url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
        self._websocket = simple_websocket.Client.connect(url)
        self._websocket.send(f"40{json.dumps(auth)}")
        packet = self.receive_packet()
        # The transport's own handshake, packet type 0, comes first.
        self.handshake_packet = self.receive_packet() if packet.startswith("0") else packet

    def receive_packet(self, timeout=5):
        return self._websocket.receive(timeout)

    def close(self):
        self._websocket.close()
        self._websocket.thread.join()
