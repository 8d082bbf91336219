import { useApiMutation, useApiQuery } from './base';
import { fetchQuotableItems, quotableItemKeys, sendQuote } from '../services/quoteEditor';

export function useQuotableItemsQuery() {
  return useApiQuery({
    queryKey: quotableItemKeys.all,
    fetchData: fetchQuotableItems,
    // The labels are in the account's language.
    dependsOn: ['price-items', 'me'],
    isPersisted: false,
  });
}

export function useSendQuoteMutation(requestId) {
  return useApiMutation({
    sendData: (api, form) => sendQuote(api, requestId, form),
    resources: ['requests'],
  });
}
