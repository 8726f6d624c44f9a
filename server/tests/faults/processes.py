"""Stops or stalls a process that the test has started."""

import os
import signal
from contextlib import contextmanager


class ServiceProcess:
    """The process group that `run_service()` starts. `exit_stack` kills it."""

    def __init__(self, exit_stack, run_service):
        self.start_process = lambda: exit_stack.enter_context(run_service())
        self.process = self.start_process()

    @contextmanager
    def stop_temporarily(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        yield
        self.process = self.start_process()

    @contextmanager
    def stall_temporarily(self):
        os.killpg(self.process.pid, signal.SIGSTOP)
        yield
        os.killpg(self.process.pid, signal.SIGCONT)


PROCESS_FAULTS = [ServiceProcess.stop_temporarily, ServiceProcess.stall_temporarily]
