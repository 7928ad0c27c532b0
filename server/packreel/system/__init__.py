"""Routes that belong to no domain: health and the desktop pages."""
