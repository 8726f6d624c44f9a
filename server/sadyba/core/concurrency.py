"""Keeps CPU-bound and blocking C code off the event loop."""

from collections.abc import Callable, Iterable, Iterator
from time import monotonic
from typing import ParamSpec, TypeVar

from gevent import get_hub, sleep

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")
ItemT = TypeVar("ItemT")

TIME_SLICE_SECONDS = 0.005
# With a sleep of 0, gevent would resume this greenlet without polling the sockets.
YIELD_SECONDS = 0.0001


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


def iterate_cooperatively(items: Iterable[ItemT]) -> Iterator[ItemT]:
    """Let other requests run during a long loop that needs the Flask context."""
    resumed_at = monotonic()
    for item in items:
        if monotonic() - resumed_at > TIME_SLICE_SECONDS:
            sleep(YIELD_SECONDS)
            resumed_at = monotonic()
        yield item
