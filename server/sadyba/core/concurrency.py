"""Keeps CPU-bound and blocking C code off the event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Call `function` in gevent's thread pool. It runs without the Flask context."""

    # The pool prints any exception that reaches it, so exceptions travel as return values.
    def capture_outcome() -> ResultT | Exception:
        try:
            return function(*args, **kwargs)
        except Exception as error:
            return error

    outcome = get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
