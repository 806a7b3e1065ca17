from threading import Event

import gevent
import pytest
from gevent import monkey

from walkdown.native_threads import run_in_native_thread


@pytest.fixture(autouse=True)
def gevent_worker(monkeypatch):
    monkeypatch.setattr(monkey, "is_module_patched", lambda module_name: True)
    yield
    gevent.get_hub().destroy()


def test_other_greenlets_run_during_a_blocking_call():
    native_event = Event()
    gevent.spawn(native_event.set)

    assert run_in_native_thread(native_event.wait, timeout=10) is True


def test_exception_reaches_the_caller_without_a_printed_traceback(capsys):
    with pytest.raises(ValueError, match="invalid literal"):
        run_in_native_thread(int, "text")

    assert capsys.readouterr().err == ""
