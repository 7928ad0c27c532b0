"""The Socket.IO transport: handshake, rooms and acknowledgements."""
