"""Video upload, storage and playback."""
