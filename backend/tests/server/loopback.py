"""A port that refuses connections, and a live-updates client."""

import json
import socket
from contextlib import contextmanager

import simple_websocket


@contextmanager
def reserve_refusing_port():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        yield unlistening_socket.getsockname()[1]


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
