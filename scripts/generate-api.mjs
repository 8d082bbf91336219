// Exports the server's OpenAPI document, and derives the app's types and input rules from it.
import { execSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

import generateTypes, { astToString } from 'openapi-typescript';

const OUTPUT_DIRECTORY = 'mobile/src/services/generated';
const RULE_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function extractInputRules({ properties = {}, required = [] }) {
  return mapValues(properties, (property, name) => {
    // A nullable field declares its constraints on its first alternative.
    const constraints = { ...property.anyOf?.[0], ...property };
    const rules = Object.entries(constraints).filter(([key]) => RULE_KEYWORDS.includes(key));
    return { required: required.includes(name), ...Object.fromEntries(rules) };
  });
}

const openApiText = execSync('poetry -C backend run jacaranda export-openapi', {
  encoding: 'utf8',
  maxBuffer: Infinity,
});
const schemas = Object.entries(JSON.parse(openApiText).components.schemas);
const inputSchemas = schemas.filter(([name]) => /(Input|Patch)$/.test(name));
const enumSchemas = schemas.filter(([, schema]) => schema.enum);
const apiRules = {
  inputs: mapValues(Object.fromEntries(inputSchemas), extractInputRules),
  enums: mapValues(Object.fromEntries(enumSchemas), (schema) => schema.enum),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync('backend/openapi.json', openApiText);
writeFileSync(`${OUTPUT_DIRECTORY}/api.d.ts`, astToString(await generateTypes(openApiText)));
writeFileSync(`${OUTPUT_DIRECTORY}/apiRules.json`, `${JSON.stringify(apiRules, null, 2)}\n`);
