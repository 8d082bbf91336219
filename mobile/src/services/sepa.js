import { postMultipart } from './files';

export const sepaKeys = {
  dueDebits: ['sepa-debits', 'list'],
  batches: ['sepa-batches', 'list'],
  imports: ['bank-imports', 'list'],
  getBatch: (batchId) => ['sepa-batches', 'detail', batchId],
  getBatchDebits: (batchId) => ['sepa-batches', 'debits', batchId],
  getImport: (importId) => ['bank-imports', 'detail', importId],
};

export function fetchDueDebits(api, params) {
  return api.get('/sepa-debits', { params });
}

export function fetchBatches(api, params) {
  return api.get('/sepa-batches', { params });
}

export function fetchBatch(api, batchId) {
  return api.get(`/sepa-batches/${batchId}`);
}

export function fetchBatchDebits(api, batchId, params) {
  return api.get(`/sepa-batches/${batchId}/debits`, { params });
}

export function createBatch(api) {
  return api.post('/sepa-batches');
}

export function collectBatch(api, batchId) {
  return api.post(`/sepa-batches/${batchId}/collect`);
}

export function getBatchDownload({ id, messageId }) {
  return { path: `/sepa-batches/${id}/file`, name: `sepa-${messageId}.xml`, mime: 'text/xml' };
}

export function fetchBankImports(api, params) {
  return api.get('/bank-imports', { params });
}

export function fetchBankImport(api, importId) {
  return api.get(`/bank-imports/${importId}`);
}

export function importBankFile(api, filePart) {
  return postMultipart(api, '/bank-imports', filePart);
}
