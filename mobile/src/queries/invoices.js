import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as invoiceService from '../services/invoices';
import { invoiceKeys } from '../services/invoices';

export function useBillingOverviewQuery() {
  return useApiQuery({
    queryKey: invoiceKeys.overview,
    fetchData: invoiceService.fetchBillingOverview,
    dependsOn: ['invoices', 'operator-settings'],
  });
}

export function useInvoicesQuery(filters = {}) {
  return usePagedQuery({
    queryKey: invoiceKeys.getList(filters),
    fetchPage: (api, page) => invoiceService.fetchInvoices(api, { ...page, ...filters }),
    isPersisted: !filters.search,
  });
}

export function useInvoiceQuery(invoiceId) {
  return useApiQuery({
    queryKey: invoiceKeys.getDetail(invoiceId),
    fetchData: (api) => invoiceService.fetchInvoice(api, invoiceId),
  });
}

export function useTransactionsQuery() {
  return usePagedQuery({
    queryKey: invoiceKeys.transactions,
    fetchPage: invoiceService.fetchTransactions,
    dependsOn: ['invoices'],
  });
}

function useInvoiceCommandMutation(invoiceId, command) {
  return useApiMutation({
    sendData: (api, form) => invoiceService.postInvoiceCommand(api, invoiceId, command, form),
    resources: ['invoices'],
  });
}

export function useRetryPaymentMutation(invoiceId) {
  return useInvoiceCommandMutation(invoiceId, 'retry');
}

export function useRecordTransferMutation(invoiceId) {
  return useInvoiceCommandMutation(invoiceId, 'bank-transfer');
}

export function useRecordReturnMutation(invoiceId) {
  return useInvoiceCommandMutation(invoiceId, 'return');
}

export function useIssueCreditNoteMutation(invoiceId) {
  return useInvoiceCommandMutation(invoiceId, 'credit-notes');
}
