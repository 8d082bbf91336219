"""The connection pool and the two kinds of session."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine

CONNECT_TIMEOUT_SECONDS = 3


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


class Database:
    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = create_async_engine(
            build_driver_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            hide_parameters=True,
            connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # An autocommit session sends no BEGIN or COMMIT, which saves a read two round trips.
        self.create_autocommit_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )
