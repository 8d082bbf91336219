"""The dev server on a database of its own, which is dropped on exit. The app's tests start it."""

import asyncio
import os

from dev.__main__ import run_dev_server
from dev.databases import drop_database, replace_database_name
from dev.settings import DevEnvironment

if __name__ == "__main__":
    database_name = f"jacaranda_test_{os.getpid()}"
    database_url = replace_database_name(DevEnvironment().database_url, database_name)
    os.environ["DATABASE_URL"] = database_url
    try:
        run_dev_server()
    finally:
        asyncio.run(drop_database(database_url))
