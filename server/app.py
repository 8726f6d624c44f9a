"""The module that the `flask` command discovers when it runs in this directory."""

from sadyba.app import create_app

__all__ = ["create_app"]
