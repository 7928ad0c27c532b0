"""The Packreel server."""
