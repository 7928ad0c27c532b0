"""Serves the built desktop pages."""

from flask import Blueprint, redirect, send_from_directory
from werkzeug import Response

from packreel.settings import get_settings

ONE_YEAR_SEC = 365 * 24 * 60 * 60

blueprint = Blueprint("desktop", __name__)


@blueprint.get("/")
def redirect_to_desktop() -> Response:
    return redirect("/desktop/")


@blueprint.get("/desktop/")
@blueprint.get("/desktop/<path:file_path>")
def get_desktop_file(file_path: str = "") -> Response:
    if file_path == "" or file_path.endswith("/"):
        file_path += "index.html"
    # Vite puts a content hash in the name of each file under assets/.
    max_age = ONE_YEAR_SEC if file_path.startswith("assets/") else None
    return send_from_directory(get_settings().desktop_directory, file_path, max_age=max_age)
