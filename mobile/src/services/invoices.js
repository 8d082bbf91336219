/** @typedef {import('./generated/api').components['schemas']['InvoiceResponse']} Invoice */

export const invoiceKeys = {
  overview: ['billing-overview'],
  transactions: ['transactions', 'list'],
  getList: (filters) => ['invoices', 'list', filters],
  getDetail: (invoiceId) => ['invoices', 'detail', invoiceId],
};

export function fetchBillingOverview(api) {
  return api.get('/billing-overview');
}

export function fetchInvoices(api, params) {
  return api.get('/invoices', { params });
}

/** @returns {Promise<Invoice>} */
export function fetchInvoice(api, invoiceId) {
  return api.get(`/invoices/${invoiceId}`);
}

export function fetchTransactions(api, params) {
  return api.get('/transactions', { params });
}

/**
 * @param {'retry' | 'bank-transfer' | 'return' | 'credit-notes'} command
 * @returns {Promise<Invoice>}
 */
export function postInvoiceCommand(api, invoiceId, command, form) {
  return api.post(`/invoices/${invoiceId}/${command}`, form);
}

export function getInvoiceDownload({ id, number }) {
  return { path: `/invoices/${id}/pdf`, name: `${number}.pdf`, mime: 'application/pdf' };
}

export function getRegisterDownload({ startDate, endDate }) {
  return {
    path: `/invoice-register?startDate=${startDate}&endDate=${endDate}`,
    name: `invoices-${startDate}-${endDate}.csv`,
    mime: 'text/csv',
  };
}
