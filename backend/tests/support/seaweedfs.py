"""A real S3-compatible store on the loopback interface. It needs `weed` on the PATH."""

import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx

from jacaranda.core.settings import S3Settings
from jacaranda.gateways.file_storage import FileStorage
from tests.support.production import find_free_ports, wait_until

BUCKET_NAME = "jacaranda"
PORT_OPTIONS = [
    f"{service}.port{suffix}"
    for service in ("master", "volume", "filer", "s3")
    for suffix in ("", ".grpc")
]


async def _create_bucket(filer_port):
    async with httpx.AsyncClient(trust_env=False) as client:
        response = await client.post(f"http://127.0.0.1:{filer_port}/buckets/{BUCKET_NAME}/")
        return response.is_success


async def _check_writable(variables):
    settings = S3Settings(**{name.lower(): value for name, value in variables.items()})
    file_storage = FileStorage(f"s3://{BUCKET_NAME}", settings)
    try:
        # After the first write creates its volumes, a new store delays the next for about 15 s.
        for path in ("first", "second"):
            await file_storage.write_object(path, bytes(4096))
    except OSError:
        return False
    return True


@asynccontextmanager
async def run_seaweedfs(data_directory):
    """Yield the environment variables that point a server at the store."""
    ports = dict(zip(PORT_OPTIONS, find_free_ports(len(PORT_OPTIONS)), strict=True))
    credentials = {"accessKey": uuid4().hex, "secretKey": uuid4().hex}
    identity = {"name": "server", "credentials": [credentials], "actions": ["Read", "Write"]}
    (data_directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    options = ports | {
        "dir": ".",
        "ip": "127.0.0.1",
        "master.peers": "none",
        "master.telemetry": "false",
        "master.volumeSizeLimitMB": 64,
        "volume.max": 32,
        "filer.localSocket": "filer.sock",
        "s3": "true",
        "s3.config": "s3.json",
        "s3.localSocket": "s3.sock",
        "s3.port.iceberg": 0,
    }
    with (data_directory / "weed.log").open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            "weed",
            "server",
            *(f"-{name}={value}" for name, value in options.items()),
            cwd=data_directory,
            stdout=log_file,
            stderr=log_file,
        )
    variables = {
        "AWS_ENDPOINT_URL": f"http://127.0.0.1:{ports['s3.port']}",
        "AWS_ACCESS_KEY_ID": credentials["accessKey"],
        "AWS_SECRET_ACCESS_KEY": credentials["secretKey"],
    }
    try:
        await wait_until(lambda: _create_bucket(ports["filer.port"]))
        await wait_until(lambda: _check_writable(variables))
        yield variables | {"FILE_STORAGE_URL": f"s3://{BUCKET_NAME}/files"}
    finally:
        # Its data is disposable, and an orderly stop takes over ten seconds.
        process.kill()
        await process.wait()
