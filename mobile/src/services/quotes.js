export function acceptQuote(api, quoteId) {
  return api.post(`/quotes/${quoteId}/accept`);
}

export function declineQuote(api, quoteId) {
  return api.post(`/quotes/${quoteId}/decline`);
}
