"""Runs the `jacaranda` command in child processes, as an operator does."""

import asyncio
import email.policy
import json
import os
import socket
import sys
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from subprocess import PIPE, STDOUT
from uuid import uuid4

import httpx
from aiosmtpd.controller import Controller

from dev.databases import create_database, drop_database, replace_database_name
from dev.settings import DevEnvironment
from tests.support.builders import PASSWORD
from tests.support.harness import ApiUser, read_body

COMMAND_PATH = Path(sys.executable).with_name("jacaranda")
SUPPORT_EMAIL = "first.agent@example.com"
WAIT_TIMEOUT_SECONDS = 120


def find_free_ports(port_count):
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(port_count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


async def wait_until(get_value):
    """Return the first true result of `get_value`, which may fail to connect until then."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            with suppress(httpx.TransportError):
                if value := await get_value():
                    return value
            await asyncio.sleep(0.1)


@dataclass
class Mailbox:
    port: int
    messages: list = field(default_factory=list)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    async def wait_for_body(self, recipient):
        async def find_message():
            return next((item for item in self.messages if item["To"] == recipient), None)

        return (await wait_until(find_message)).get_content()


@contextmanager
def run_smtp_server():
    mailbox = Mailbox(*find_free_ports(1))
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, ready_timeout=WAIT_TIMEOUT_SECONDS)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


@asynccontextmanager
async def open_empty_database():
    url = replace_database_name(DevEnvironment().database_url, f"jacaranda_test_{uuid4().hex}")
    await create_database(url)
    try:
        yield url
    finally:
        await drop_database(url)


@dataclass
class Server:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    log_path: Path

    def read_log_records(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]

    async def start_session(self, path, body):
        session = read_body(await self.client.post(path, json=body))
        return ApiUser(self.client, session["user"]["id"], body["email"], session["token"])

    async def sign_in(self, email):
        return await self.start_session("/auth/login", {"email": email, "password": PASSWORD})

    async def sign_up(self, email):
        body = {"name": "Karin Lindqvist", "email": email, "password": PASSWORD}
        return await self.start_session("/auth/signup", body)


@dataclass
class Deployment:
    # Outside the checkout, so that `dev` is not in the working directory.
    working_directory: Path
    environment: dict
    mailbox: Mailbox

    async def _start_process(self, arguments, stdout, variables):
        return await asyncio.create_subprocess_exec(
            COMMAND_PATH,
            *arguments,
            cwd=self.working_directory,
            env={"PATH": os.environ["PATH"]} | self.environment | variables,
            stdout=stdout,
            stderr=STDOUT,
        )

    async def run_command(self, *arguments, **variables):
        """Return the exit code and the output. An empty value in `variables` counts as unset."""
        process = await self._start_process(arguments, PIPE, variables)
        try:
            output, _ = await asyncio.wait_for(process.communicate(), WAIT_TIMEOUT_SECONDS)
        finally:
            await stop_process(process)
        return process.returncode, output.decode()

    async def create_support_user(self, password=PASSWORD):
        arguments = ("--name", "Inés Navarro", "--email", SUPPORT_EMAIL)
        return await self.run_command("create-support-user", *arguments, SUPPORT_PASSWORD=password)

    @asynccontextmanager
    async def run_server(self, worker_count=1, **variables):
        [port] = find_free_ports(1)
        log_path = self.working_directory / f"server-{port}.log"
        arguments = ("serve", "--port", str(port), "--workers", str(worker_count))
        with log_path.open("w") as log_file:
            process = await self._start_process(arguments, log_file, variables)
        client = httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        )

        async def check_health():
            assert process.returncode is None, log_path.read_text()
            return (await client.get("/health")).is_success

        try:
            await wait_until(check_health)
            yield Server(process, client, log_path)
        finally:
            await client.aclose()
            await stop_process(process)


async def stop_process(process):
    if process.returncode is None:
        process.terminate()
    await process.wait()


@asynccontextmanager
async def open_deployment(working_directory, **variables):
    """An empty database, a local SMTP server and a file directory. `variables` override them."""
    files_directory = working_directory / "files"
    files_directory.mkdir()
    async with open_empty_database() as database_url:
        with run_smtp_server() as mailbox:
            environment = {
                "DATABASE_URL": database_url,
                "SECRET_KEY": uuid4().hex,
                "FILE_STORAGE_URL": files_directory.as_uri(),
                "SMTP_URL": f"smtp://127.0.0.1:{mailbox.port}",
                "MAIL_FROM": "Sol y Mar <hola@example.com>",
                "PASSWORD_HASH_ROUNDS": "4",
            }
            yield Deployment(working_directory, environment | variables, mailbox)
