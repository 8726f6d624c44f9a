"""Fake outside systems. Each module here exports one `stand_in`."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from pkgutil import iter_modules

from flask import Blueprint

from sadyba.features.towns.models import Town


@dataclass(frozen=True)
class StandIn:
    blueprint: Blueprint
    # Renders this stand-in's section of the console page, for the sample town.
    render_panel: Callable[[Town], str]
    # Endpoints that a phone calls. All others answer on loopback only.
    phone_endpoints: tuple[str, ...] = ()


def load_stand_ins() -> list[StandIn]:
    modules = iter_modules(__path__, prefix=f"{__name__}.")
    return [import_module(module.name).stand_in for module in modules]
