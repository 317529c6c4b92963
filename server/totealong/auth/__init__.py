"""Sign-in codes, sessions, and authentication of requests and sockets."""
