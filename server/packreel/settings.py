"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import Field, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

from packreel.live.schemas import IceServer

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    # The origin that people reach the server at, for links that leave the app.
    public_url: Annotated[str, Field(pattern=r"^https?://[^/?#\s]+/?$")]
    database_url: str
    redis_url: str
    redis_key_prefix: str = "packreel"
    video_directory: Path
    desktop_directory: Path = REPOSITORY_ROOT / "desktop" / "dist"
    cors_origins: list[str] = []
    max_video_bytes: int = 2 * 1024**3
    database_pool_size: int = 10
    bcrypt_rounds: int = 12
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    mail_server: str | None = None
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: Annotated[str | None, Field(validate_default=True)] = None
    live_ice_servers: list[IceServer] = []

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.removesuffix("/")

    @field_validator("database_url")
    @classmethod
    def normalize_database_scheme(cls, url: str) -> str:
        """Accept `postgres://`, which hosting providers issue and SQLAlchemy rejects."""
        return url.replace("postgres://", "postgresql://", 1)

    @field_validator("mail_sender")
    @classmethod
    def require_mail_sender(cls, sender: str | None, info: ValidationInfo) -> str | None:
        if sender is None and info.data.get("mail_server") is not None:
            raise ValueError("required when MAIL_SERVER is set")
        return sender

    @field_validator("video_directory", "desktop_directory")
    @classmethod
    def resolve_directory(cls, directory: Path) -> Path:
        return directory.resolve()


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid configuration:", *lines])) from None
    except SettingsError as error:
        raise SystemExit(f"Invalid configuration:\n{error}: must be a JSON list") from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
