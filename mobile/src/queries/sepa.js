import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import { useDependencies } from '../context/DependenciesContext';
import { ApiError } from '../services/apiError';
import * as sepaService from '../services/sepa';
import { sepaKeys } from '../services/sepa';

const MAX_BANK_FILE_BYTES = 5 * 1024 * 1024;
// Every change to a debit or a batch is a change to an invoice.
const dependsOn = ['invoices'];

/** Its `data` is `{items, totalCount, totalCents}`. */
export function useDueDebitsQuery() {
  return usePagedQuery({
    queryKey: sepaKeys.dueDebits,
    fetchPage: sepaService.fetchDueDebits,
    select: ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) }),
    dependsOn,
  });
}

export function useBatchesQuery() {
  return usePagedQuery({
    queryKey: sepaKeys.batches,
    fetchPage: sepaService.fetchBatches,
    dependsOn,
  });
}

export function useBatchQuery(batchId) {
  return useApiQuery({
    queryKey: sepaKeys.getBatch(batchId),
    fetchData: (api) => sepaService.fetchBatch(api, batchId),
    dependsOn,
  });
}

export function useBatchDebitsQuery(batchId) {
  return usePagedQuery({
    queryKey: sepaKeys.getBatchDebits(batchId),
    fetchPage: (api, page) => sepaService.fetchBatchDebits(api, batchId, page),
    dependsOn,
  });
}

export function useCreateBatchMutation() {
  return useApiMutation({ sendData: sepaService.createBatch, resources: ['invoices'] });
}

export function useCollectBatchMutation() {
  return useApiMutation({ sendData: sepaService.collectBatch, resources: ['invoices'] });
}

export function useBankImportsQuery() {
  return usePagedQuery({ queryKey: sepaKeys.imports, fetchPage: sepaService.fetchBankImports });
}

export function useBankImportQuery(importId) {
  return useApiQuery({
    queryKey: sepaKeys.getImport(importId),
    fetchData: (api) => sepaService.fetchBankImport(api, importId),
    isPersisted: false,
  });
}

export function useImportBankFileMutation() {
  const { fileSystem } = useDependencies();
  return useApiMutation({
    async sendData(api, file) {
      if (file.size > MAX_BANK_FILE_BYTES) {
        const detail = `size=${file.size} exceeds ${MAX_BANK_FILE_BYTES}`;
        throw new ApiError({ code: 'bank_file_too_large', detail });
      }
      return sepaService.importBankFile(api, await fileSystem.createFormPart(file));
    },
    resources: ['bank-imports', 'invoices'],
  });
}
