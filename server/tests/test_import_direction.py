"""Reads do not depend on writes, and one package's writes depend on another's in one direction."""

import ast
from graphlib import TopologicalSorter
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parent.parent
PATHS_BY_MODULE = {
    ".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts): path
    for path in (SERVER_DIRECTORY / "checkahead").rglob("*.py")
}


def list_direct_imports(module):
    names = set()
    for node in ast.walk(ast.parse(PATHS_BY_MODULE[module].read_bytes())):
        if isinstance(node, ast.ImportFrom):
            names |= {node.module, *(f"{node.module}.{alias.name}" for alias in node.names)}
    return names & PATHS_BY_MODULE.keys()


@pytest.fixture(scope="module")
def imports_by_module():
    """The direct and indirect imports of each module."""
    graph = {module: list_direct_imports(module) for module in PATHS_BY_MODULE}
    for module in TopologicalSorter(graph).static_order():
        graph[module] = graph[module].union(*(graph[name] for name in graph[module]))
    return graph


def test_models_schemas_and_queries_import_no_operations(imports_by_module):
    violations = [
        (module, name)
        for module, names in imports_by_module.items()
        for name in names
        if module.endswith(("models", "schemas", "queries")) and name.endswith("operations")
    ]

    assert violations == []


@pytest.mark.parametrize(
    ("package", "dependent_packages"),
    [
        ("appointments", ["accounts", "checkin"]),
        ("messages", ["accounts", "checkin", "appointments"]),
        ("push", ["accounts", "checkin", "appointments", "messages"]),
    ],
)
def test_package_imports_no_operations_of_its_dependents(
    imports_by_module, package, dependent_packages
):
    forbidden_names = {f"checkahead.{name}.operations" for name in dependent_packages}

    violations = [
        module
        for module, names in imports_by_module.items()
        if module.startswith(f"checkahead.{package}.") and names & forbidden_names
    ]

    assert violations == []
