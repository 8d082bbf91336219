"""Faults on the processes and directories that a test has started, and a client that retries."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path
from random import Random
from uuid import uuid4

import httpx
import psutil

from tests.reliability.cluster import Cluster
from tests.reliability.ledger_gateway import OUTAGE_FLAG_PATH
from tests.support.production import WAIT_TIMEOUT_SECONDS, Deployment, wait_until

STORAGE_PREFIXES = ("files", "invoices")
RETRY_DELAY_SECONDS = 0.2


class RetryingTransport(httpx.AsyncHTTPTransport):
    """Retries under one Idempotency-Key, as the app's queue does, and records the answers."""

    def __init__(self):
        super().__init__()
        self.status_counts = Counter()
        self.acknowledged_ids = set()

    async def handle_async_request(self, request):
        request.headers["Idempotency-Key"] = uuid4().hex
        await request.aread()
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                try:
                    response = await super().handle_async_request(request)
                    await response.aread()
                except httpx.TransportError:
                    self.status_counts["no answer"] += 1
                else:
                    self.status_counts[response.status_code] += 1
                    if not response.is_server_error:
                        break
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        if request.method == "POST" and response.is_success:
            body = response.json()
            self.acknowledged_ids.add(body.get("id") or body["fileKey"])
        return response


def replace_symlink(path, target):
    temporary_path = path.with_suffix(".new")
    temporary_path.symlink_to(target)
    temporary_path.replace(path)


def link_storage(directory, *, is_broken=False):
    """Point each prefix of the file store at a directory, or at a file so that writes fail."""
    (directory / "not-a-directory").touch()
    for prefix in STORAGE_PREFIXES:
        (directory / "disk" / prefix).mkdir(parents=True, exist_ok=True)
        target = "not-a-directory" if is_broken else Path("disk", prefix)
        replace_symlink(directory / "files" / prefix, directory / target)


@dataclass
class FaultInjector:
    cluster: Cluster
    deployment: Deployment
    server_pid: int
    transport: RetryingTransport
    write_count_range: tuple[int, int]
    random: Random = field(default_factory=lambda: Random(1))
    fault_counts: Counter = field(default_factory=Counter)

    @asynccontextmanager
    async def kill_worker(self):
        children = psutil.Process(self.server_pid).children()
        # A worker that was killed has no command line until its supervisor replaces it.
        command_lines = {child: child.as_dict(["cmdline"])["cmdline"] or [] for child in children}
        workers = [child for child in children if "--multiprocessing-fork" in command_lines[child]]
        self.random.choice(workers).kill()
        yield

    @asynccontextmanager
    async def crash_database(self):
        await self.cluster.crash_server()
        yield
        await self.cluster.start_server()

    @asynccontextmanager
    async def break_storage(self):
        link_storage(self.deployment.working_directory, is_broken=True)
        yield
        link_storage(self.deployment.working_directory)

    @asynccontextmanager
    async def break_smtp_and_gateway(self):
        async def reject_message(server, session, envelope):
            return "451 Try again later"

        flag_path = self.deployment.working_directory / OUTAGE_FLAG_PATH
        flag_path.touch()
        self.deployment.mailbox.handle_DATA = reject_message
        yield
        flag_path.unlink()
        del self.deployment.mailbox.handle_DATA

    async def wait_for_progress(self, is_done):
        """Pace the faults by completed writes, so that a slow machine also gets through."""
        acknowledged_ids = self.transport.acknowledged_ids
        expected_count = len(acknowledged_ids) + self.random.randint(*self.write_count_range)

        async def check_progress():
            return is_done() or len(acknowledged_ids) >= expected_count

        await wait_until(check_progress)

    async def inject_faults(self, is_done):
        """Cycle through the faults until `is_done()`, and through all of them at least once."""
        while not (self.fault_counts and is_done()):
            async with self.break_smtp_and_gateway():
                for open_fault in (self.kill_worker, self.break_storage, self.crash_database):
                    await self.wait_for_progress(is_done)
                    async with open_fault():
                        self.fault_counts[open_fault.__name__] += 1
                        await asyncio.sleep(self.random.uniform(0.1, 0.5))
            self.fault_counts["break_smtp_and_gateway"] += 1
            await self.wait_for_progress(is_done)
