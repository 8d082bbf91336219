const PAGE_SIZE = 100;

export const quotableItemKeys = { all: ['quotable-items'] };

/** Fetches every page, so that the editor can search the price list as the agent types. */
export async function fetchQuotableItems(api) {
  const items = [];
  let cursor = null;
  do {
    const page = await api.get('/quotable-items', { params: { limit: PAGE_SIZE, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function sendQuote(api, requestId, form) {
  return api.post(`/requests/${requestId}/quotes`, form);
}
