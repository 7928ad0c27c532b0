"""Conventions shared by every route and socket event."""
