"""Sign-in, sessions and token authentication."""
