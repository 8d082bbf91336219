"""The thread that renders images and PDFs."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

# A large rendering takes hundreds of megabytes, and each busy thread competes with the event loop
# for the interpreter lock. A worker therefore renders one at a time.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="rendering")


async def run_rendering(
    render: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(_executor, render, *arguments)
