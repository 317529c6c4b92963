from contextlib import closing

from websocket import create_connection

from dev.production.processes import run_server


def test_socket_handshake_declines_compression(app):
    with run_server(app.extensions["settings"]) as server:
        url = f"{server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
        headers = {"Sec-WebSocket-Extensions": "permessage-deflate"}

        with closing(create_connection(url, header=headers)) as socket:
            assert "sec-websocket-extensions" not in socket.getheaders()
