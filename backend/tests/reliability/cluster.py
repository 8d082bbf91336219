"""A private PostgreSQL cluster, which a test may crash."""

import asyncio
import os
import shutil
import subprocess
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.production import find_free_ports

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


@cache
def find_program(name):
    program_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return Path(program_directory) / name


async def run_program(name, *arguments, **options):
    result = await asyncio.to_thread(
        subprocess.run, [find_program(name), *arguments], capture_output=True, text=True, **options
    )
    assert result.returncode == 0, f"{name} failed: {result.stderr}"


@dataclass
class Cluster:
    directory: Path
    port: int

    @property
    def database_url(self):
        return f"postgresql://postgres@127.0.0.1:{self.port}/postgres"

    async def run_program(self, name, *arguments):
        options = {"user": CLUSTER_USER, "cwd": self.directory}
        await run_program(name, "--pgdata", self.directory / "data", *arguments, **options)

    async def start_server(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        await self.run_program("pg_ctl", "start", "-l", self.directory / "log", "-o", options)

    async def crash_server(self):
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        await self.run_program("pg_ctl", "stop", "--mode", "immediate")


@asynccontextmanager
async def open_cluster():
    with TemporaryDirectory() as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(Path(directory), *find_free_ports(1))
        await cluster.run_program(
            "initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync"
        )
        await cluster.start_server()
        try:
            yield cluster
        finally:
            if (cluster.directory / "data" / "postmaster.pid").exists():
                await cluster.crash_server()
