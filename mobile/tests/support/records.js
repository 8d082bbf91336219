import { randomUUID } from 'node:crypto';

import openApi from '../../../backend/openapi.json';

const STRING_BUILDERS = {
  uuid: randomUUID,
  'date-time': () => '2027-01-11T09:00:00Z',
  date: () => '2027-01-11',
};

function buildValue(schema, override) {
  if (override === null) return null;
  if (schema.$ref)
    return buildValue(openApi.components.schemas[schema.$ref.split('/').pop()], override);
  if (schema.anyOf) {
    const isNullable = schema.anyOf.some(({ type }) => type === 'null');
    return isNullable && override === undefined ? null : buildValue(schema.anyOf[0], override);
  }
  if (schema.properties) {
    const entries = Object.entries(schema.properties);
    return Object.fromEntries(
      entries.map(([name, property]) => [name, buildValue(property, override?.[name])]),
    );
  }
  if (schema.type === 'array')
    return (override ?? []).map((item) => buildValue(schema.items, item));
  const defaults = {
    string: STRING_BUILDERS[schema.format]?.() ?? 'Text',
    boolean: false,
    object: {},
  };
  return override ?? schema.const ?? schema.enum?.[0] ?? defaults[schema.type] ?? 0;
}

/** A valid record of an API schema. `overrides` gives, at any depth, only what a test is about. */
export function buildRecord(schemaName, overrides = {}) {
  return buildValue(openApi.components.schemas[schemaName], overrides);
}

export function buildPage(schemaName, items = [], nextCursor = null) {
  return { items: items.map((item) => buildRecord(schemaName, item)), nextCursor };
}
