import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { AxiosError } from 'axios';

import openApi from '../../../backend/openapi.json';

const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(openApi, 'api');

const OPERATIONS = Object.entries(openApi.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
  )
  // A fixed path wins over a templated one.
  .sort((a, b) => a.path.split('{').length - b.path.split('{').length);

function findOperation({ method, url }) {
  const matchesUrl = ({ path }) => new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(url);
  const operation = OPERATIONS.find(
    (candidate) => candidate.method === method && matchesUrl(candidate),
  );
  if (!operation) throw new Error(`openapi.json has no operation for ${method} ${url}`);
  return operation;
}

function checkAgainstSchema(content, value, description) {
  const reference = content?.['application/json']?.schema.$ref;
  if (reference && !ajv.validate(`api${reference}`, value)) {
    throw new Error(`${description} does not match ${reference}: ${ajv.errorsText()}`);
  }
}

class FakeFailure {
  constructor(response, axiosCode) {
    Object.assign(this, { response, axiosCode });
  }
}

export function failWith(status, code, fields) {
  return new FakeFailure({ status, data: { code, detail: code, fields } });
}
export const NETWORK_FAILURE = new FakeFailure(undefined, AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new FakeFailure(undefined, AxiosError.ECONNABORTED);

function waitForAbort({ signal }) {
  const failure = new FakeFailure(undefined, AxiosError.ERR_CANCELED);
  return new Promise((resolve) => signal?.addEventListener('abort', () => resolve(failure)));
}

/**
 * An axios adapter with no business rules. `responses` maps an operationId to a body, a failure, or
 * a function of `{url, params, body, headers}` that returns either. Any other operation is a 404.
 * What does not match openapi.json is recorded in `violations`.
 */
export function createFakeApi(responses = {}) {
  const calls = [];
  const violations = [];

  async function resolveResult(config) {
    const { operationId, requestBody, responses: schemas } = findOperation(config);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = {
      operationId,
      url: config.url,
      params: config.params,
      headers: config.headers,
      body,
    };
    calls.push(call);
    checkAgainstSchema(requestBody?.content, body, `the body of ${operationId}`);
    if (!(operationId in responses)) return failWith(404, 'not_found');
    const response = responses[operationId];
    const result = typeof response === 'function' ? await response(call) : response;
    if (!(result instanceof FakeFailure)) {
      const { content } = schemas[200] ?? schemas[201] ?? {};
      checkAgainstSchema(content, result, `the response of ${operationId}`);
    }
    return result;
  }

  async function handleRequest(config) {
    const result = await Promise.race([resolveResult(config), waitForAbort(config)]).catch(
      (error) => {
        violations.push(error.message);
        return failWith(500, 'unknown');
      },
    );
    if (result instanceof FakeFailure) {
      throw new AxiosError('fake failure', result.axiosCode, config, {}, result.response);
    }
    return { status: 200, data: result, headers: {}, config };
  }

  return {
    responses,
    violations,
    adapter: handleRequest,
    listCalls: (operationId) => calls.filter((call) => call.operationId === operationId),
  };
}
