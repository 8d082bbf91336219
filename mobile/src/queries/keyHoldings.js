import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as keyHoldingService from '../services/keyHoldings';
import { keyHoldingKeys } from '../services/keyHoldings';

const PAGE_SIZE = 100;
const resources = ['key-holdings'];

/** `filters` may have `ownerId`, `openOnly` and `tag`. */
export function useKeyHoldingsQuery(filters = {}) {
  return usePagedQuery({
    queryKey: keyHoldingKeys.getList(filters),
    fetchPage: (api, page) =>
      keyHoldingService.fetchKeyHoldings(api, { ...filters, ...page, limit: PAGE_SIZE }),
    isPersisted: !filters.tag,
  });
}

export function useKeyHoldingQuery(keyHoldingId) {
  return useApiQuery({
    queryKey: keyHoldingKeys.getDetail(keyHoldingId),
    fetchData: (api) => keyHoldingService.fetchKeyHolding(api, keyHoldingId),
  });
}

export function useKeyHoldingOfferQuery() {
  return useApiQuery({
    queryKey: keyHoldingKeys.offer,
    fetchData: keyHoldingService.fetchKeyHoldingOffer,
  });
}

export function useCarriedKeySetsQuery() {
  return usePagedQuery({
    queryKey: keyHoldingKeys.carried,
    fetchPage: keyHoldingService.fetchCarriedKeySets,
  });
}

export function useCreateKeyHoldingMutation() {
  return useApiMutation({ sendData: keyHoldingService.createKeyHolding, resources });
}

export function useChangeKeyHoldingMutation(keyHoldingId, action) {
  return useApiMutation({
    sendData: (api, form) => keyHoldingService.changeKeyHolding(api, keyHoldingId, action, form),
    resources,
  });
}

export function useSignOutKeysMutation() {
  return useApiMutation({ sendData: keyHoldingService.signOutKeys, resources });
}

export function useSignInKeysMutation() {
  return useApiMutation({ sendData: keyHoldingService.signInKeys, resources });
}
