from importlib import import_module
from pkgutil import iter_modules
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    """Import and return the direct submodules of `package_name`, in name order."""
    package_path = import_module(package_name).__path__
    return [import_module(f"{package_name}.{info.name}") for info in iter_modules(package_path)]
