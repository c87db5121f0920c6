"""Runs the live evaluation task in a child process, which a test can kill and start again."""

import multiprocessing
import os
import signal
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool

import pytest

from wickline.core.database import open_transaction
from wickline.live.evaluation import evaluate_strategies
from wickline.live.tasks import evaluate_coin


def create_executor():
    # Unlike a fork, a spawned process inherits no connection or cache from the test's process.
    return ProcessPoolExecutor(1, multiprocessing.get_context("spawn"))


def evaluate_and_crash(symbol):
    with open_transaction() as session:
        evaluate_strategies(session, symbol)
        os.kill(os.getpid(), signal.SIGKILL)


def evaluate_in_new_process(symbol):
    with create_executor() as executor:
        executor.submit(evaluate_coin, symbol).result()


class EvaluationProcess:
    def __init__(self, symbol):
        self.symbol = symbol
        self.executor = create_executor()

    def run_evaluation(self):
        self.executor.submit(evaluate_coin, self.symbol).result()

    def kill_and_restart(self):
        """Kill the process after the writes of an evaluation, and before their commit."""
        with self.executor, pytest.raises(BrokenProcessPool):
            self.executor.submit(evaluate_and_crash, self.symbol).result()
        self.executor = create_executor()

    def close(self):
        self.executor.shutdown()
