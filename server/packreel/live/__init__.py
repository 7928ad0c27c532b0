"""Live sessions: a phone streams its camera to its desktop, and the server relays signalling."""
