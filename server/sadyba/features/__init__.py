"""One package a feature. Each is registered through the modules that it contains."""

from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules

from flask import Flask

# Importing these modules declares a feature's tables, background jobs and socket handlers.
DECLARATION_MODULES = ("models", "tasks", "sockets")


def register_features(app: Flask) -> None:
    for feature in iter_modules(__path__, prefix=f"{__name__}."):
        for module_name in DECLARATION_MODULES:
            if find_spec(f"{feature.name}.{module_name}"):
                import_module(f"{feature.name}.{module_name}")
        app.register_blueprint(import_module(f"{feature.name}.routes").routes.blueprint)
