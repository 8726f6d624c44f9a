"""Addresses of the development stack, set by dev/stack.ts."""

from functools import cache
from pathlib import Path

from pydantic_settings import BaseSettings


class DevSettings(BaseSettings):
    api_port: int
    stand_in_port: int
    preview_port: int
    # The address at which phones reach this computer.
    public_host: str
    bind_host: str
    # An exported browser preview to serve on `preview_port`, in place of Expo's dev server.
    preview_directory: Path | None = None

    @property
    def api_url(self) -> str:
        return f"http://127.0.0.1:{self.api_port}"

    @property
    def stand_in_url(self) -> str:
        return f"http://127.0.0.1:{self.stand_in_port}"

    @property
    def public_stand_in_url(self) -> str:
        return f"http://{self.public_host}:{self.stand_in_port}"

    @property
    def preview_url(self) -> str:
        return f"http://localhost:{self.preview_port}"


@cache
def get_dev_settings() -> DevSettings:
    return DevSettings()
