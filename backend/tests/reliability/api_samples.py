"""Builds a plausible call, and boundary variants of it, from each operation's OpenAPI schema."""

import json
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, timedelta

from jacaranda.main import build_api
from tests.support.builders import PROPERTY_POSITION

OPENAPI = build_api().openapi()
TOMORROW = datetime.now(UTC) + timedelta(days=1)
FORMAT_SAMPLES = {
    "date": TOMORROW.date().isoformat(),
    "date-time": TOMORROW.isoformat(),
    "email": "someone@example.com",
    "uuid": "00000000-0000-4000-8000-000000000000",
}
FIELD_SAMPLES = PROPERTY_POSITION | {
    "code": "POOL-PUMP",
    "iban": "ES9121000418450200051332",
    "country": "ES",
    "postalCode": "29650",
    "phone": "+34951000000",
    "reasonCode": "AC04",
    "confirmedTotalCents": 6500,
    "currentPassword": "jacaranda-dev",
    "confirmation": "DELETE",
    "password": "jacaranda-dev",
}
EXTREME_DAYS = ["0001-01-01", "1900-01-01", "2199-12-31", "9999-12-31"]
BOUNDARY_VALUES = {
    "date": EXTREME_DAYS,
    "date-time": [f"{day}T12:00:00-23:00" for day in EXTREME_DAYS],
    "string": ["", "Null\x00 character", "\ud800 surrogate", "{0} %_\\ <b>' 🏠 \u202e", "é" * 5000],
    "integer": [-1, 0, 2**31, 10**30],
    "number": [-1, 1e308, float("nan"), float("inf")],
}


@dataclass(frozen=True)
class ApiCall:
    method: str
    path: str
    query: dict = field(default_factory=dict)
    body: object = None

    async def send_request(self, client, token):
        # httpx's own `json` and `params` refuse NaN and lone surrogates.
        query = {
            name: value.encode(errors="replace").decode() if isinstance(value, str) else value
            for name, value in self.query.items()
        }
        headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
        content = None if self.body is None else json.dumps(self.body)
        return await client.request(
            self.method, self.path, params=query, content=content, headers=headers
        )


def resolve_schema(schema):
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_sample(schema, name, known_values):
    """Return a valid value with only the required fields. `known_values` is keyed by field name."""
    schema = resolve_schema(schema)
    if name in known_values:
        return known_values[name]
    if "enum" in schema:
        return schema["enum"][0]
    match schema.get("type"):
        case "object":
            fields = schema.get("required", [])
            return {
                each: build_sample(schema["properties"][each], each, known_values)
                for each in fields
            }
        case "array":
            return [build_sample(schema["items"], name, known_values)]
        case "string":
            return FORMAT_SAMPLES.get(schema.get("format"), "Sample text")
        case "boolean":
            return True
    return max(1, int(schema.get("minimum", 1)))


def list_variants(schema, name, known_values):
    """Return values that differ from the sample in one field, at any depth."""
    schema, sample = resolve_schema(schema), build_sample(schema, name, known_values)
    if schema.get("type") == "object":
        return [
            sample | {field_name: variant}
            for field_name, field_schema in schema.get("properties", {}).items()
            for variant in [None, *list_variants(field_schema, field_name, known_values)]
        ]
    if schema.get("type") == "array":
        return [
            [],
            sample * 2,
            *([item] for item in list_variants(schema["items"], "", known_values)),
        ]
    if "enum" in schema or schema.get("format") == "uuid":
        return [*schema.get("enum", [sample, FORMAT_SAMPLES["uuid"]])]
    bounds = [schema[key] for key in ("minimum", "maximum") if key in schema]
    return [
        sample,
        *bounds,
        *BOUNDARY_VALUES.get(schema.get("format"), BOUNDARY_VALUES.get(schema.get("type"), [])),
    ]


@dataclass(frozen=True)
class Operation:
    method: str
    template: str

    def get_schemas(self):
        """Return the schemas of the query string, as an object, and of the JSON body or None."""
        definition = OPENAPI["paths"][self.template][self.method]
        parameters = [each for each in definition.get("parameters", []) if each["in"] == "query"]
        query_schema = {
            "type": "object",
            "properties": {each["name"]: each["schema"] for each in parameters},
            "required": [each["name"] for each in parameters if each["required"]],
        }
        content = definition.get("requestBody", {}).get("content", {})
        return query_schema, content.get("application/json", {}).get("schema")

    def build_call(self, path, known_values):
        query, body = (
            schema and build_sample(schema, "", known_values) for schema in self.get_schemas()
        )
        return ApiCall(self.method.upper(), path, query, body)

    def list_call_variants(self, call, known_values):
        query_schema, body_schema = self.get_schemas()
        bodies = list_variants(body_schema, "", known_values) if body_schema else []
        return [replace(call, body=body) for body in bodies] + [
            replace(call, query=query) for query in list_variants(query_schema, "", known_values)
        ]


OPERATIONS = [Operation(method, path) for path, item in OPENAPI["paths"].items() for method in item]
