"""Runs blocking calls outside gevent's event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub, monkey
from gevent.util import wrap_errors

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


def run_in_native_thread(
    function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Call `function`, which must use neither Flask's context nor the database.

    A gevent worker runs all of its requests in one thread, so decoding an image or waiting for
    the disk would suspend every other request, including one that holds a counter's lock.
    """
    if not monkey.is_module_patched("threading"):
        return function(*args, **kwargs)
    # gevent prints the traceback of an exception that is raised in its pool, so it is returned.
    result: ResultT | Exception = get_hub().threadpool.apply(
        wrap_errors(Exception, function), args, kwargs
    )
    if isinstance(result, Exception):
        raise result
    return result
