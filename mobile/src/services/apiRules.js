import apiRules from './generated/apiRules.json';

/** The values of an enum of the API, such as 'Category'. */
export function getEnumValues(enumName) {
  return apiRules.enums[enumName];
}

/** The `required`, length, range and item count constraints of each field of an input schema. */
export function getInputRules(schemaName) {
  return apiRules.inputs[schemaName];
}
