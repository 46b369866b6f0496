"""Hypothesis strategies for the requests that openapi.json describes.

A string such as "<habit>" stands for the id of an existing row, which the test substitutes.
"""

import copy
import json
from datetime import datetime
from pathlib import Path

from hypothesis import strategies as st

from tests.guide.support import build_answers
from tests.sync_client import TODAY, format_time

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}

# Random values almost never pass the checks that a schema cannot express, so these are mixed in.
ACCEPTED_VALUES = {
    "answers": build_answers(),
    "date": TODAY,
    "email": "ana@example.com",
    "entryId": "<journalEntry>",
    "goalId": "<goal>",
    "habitId": "<habit>",
    "receipt": "sandbox:monthly:now",
    "reportId": "<report>",
    "timezone": "Pacific/Kiritimati",
    "updatedAt": format_time("12:00"),
}
BOUNDARY_VALUES = [
    *[None, True, -1, 2**31, 2**63, 10**400, 1.5, float("nan"), float("inf")],
    *["", " ", "\0", "\ud800", "a\r\nb", "a" * 10_001, "<habit>", "<chatMessage>"],
    *["0001-01-01", "9999-12-31", "1900-01-01T00:00:00+23:59", "2999-12-31T23:59:60Z"],
    *[[], {}, [[]], [None], {"\ud800": "\ud800"}, {"entity": "\ud800"}],
]
MIN_TIME, MAX_TIME = datetime(1899, 1, 1), datetime(3001, 1, 1)  # noqa: DTZ001
# Unlike the default alphabet, this one includes lone surrogates.
TEXTS = st.text(st.characters(), max_size=30)
SCALARS = {
    "boolean": st.booleans(),
    "null": st.none(),
    "string": TEXTS,
    "date": st.dates(MIN_TIME.date(), MAX_TIME.date()).map(str),
    "date-time": st.datetimes(MIN_TIME, MAX_TIME).map(lambda instant: f"{instant.isoformat()}Z"),
}


def generate_value(schema):
    if "$ref" in schema:
        return generate_value(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if alternatives := schema.get("oneOf") or schema.get("anyOf"):
        return st.one_of([generate_value(alternative) for alternative in alternatives])
    if schema["type"] == "object":
        return generate_object(schema)
    if schema["type"] == "array":
        sizes = {"min_size": schema.get("minItems", 0), "max_size": schema.get("maxItems")}
        return st.lists(generate_value(schema["items"]), **sizes)
    return generate_scalar(schema)


def generate_scalar(schema):
    if "const" in schema:
        return st.just(schema["const"])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    if schema["type"] == "integer":
        return st.integers(schema.get("minimum"), schema.get("maximum"))
    return SCALARS[schema.get("format", schema["type"])]


def generate_object(schema):
    """Return a strategy that gives either every optional property or a random subset of them."""
    strategies = {name: generate_property(schema, name) for name in schema["properties"]}
    required = {name: strategies[name] for name in schema.get("required", [])}
    optional = {name: strategies[name] for name in strategies if name not in required}
    return st.fixed_dictionaries(strategies) | st.fixed_dictionaries(required, optional=optional)


def generate_property(parent_schema, name):
    properties = parent_schema["properties"]
    if name == "id":
        return st.uuids().map(str)  # Distinct, or items would be dropped as repeats.
    strategy = generate_value(properties[name])
    if name == "entityId":
        entity = properties["entity"].get("const", "report")
        return st.just(f"<{entity}>") | st.uuids().map(str) | strategy
    return st.just(ACCEPTED_VALUES[name]) | strategy if name in ACCEPTED_VALUES else strategy


def generate_valid_input(route):
    """Return a strategy for the route's JSON body, or for its query if it takes no body."""
    operation = OPERATIONS[route]
    if "requestBody" in operation:
        return generate_value(operation["requestBody"]["content"]["application/json"]["schema"])
    parameters = operation.get("parameters", [])
    return st.fixed_dictionaries(
        {each["name"]: generate_value(each["schema"]) for each in parameters}
    )


def list_containers(value):
    if not isinstance(value, dict | list):
        return []
    children = value.values() if isinstance(value, dict) else value
    return [value, *[container for child in children for container in list_containers(child)]]


@st.composite
def mutate_value(draw, strategy):
    """Draw from strategy, then replace, remove or add one member at any depth."""
    value = copy.deepcopy(draw(strategy))
    container = draw(st.sampled_from(list_containers(value)[::-1]))
    replacement = draw(st.sampled_from(BOUNDARY_VALUES) | TEXTS)
    keys = list(container) if isinstance(container, dict) else list(range(len(container)))
    mutation = draw(st.sampled_from(["replace", "remove", "add"])) if keys else "add"
    if mutation == "replace":
        container[draw(st.sampled_from(keys))] = replacement
    elif mutation == "remove":
        del container[draw(st.sampled_from(keys))]
    elif isinstance(container, dict):
        container[draw(st.sampled_from(["extra", "\0", "\ud800"]))] = replacement
    else:
        container.append(replacement)
    return value
