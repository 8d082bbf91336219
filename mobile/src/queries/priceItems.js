import { keepPreviousData } from '@tanstack/react-query';

import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import { useDependencies } from '../context/DependenciesContext';
import * as priceItemService from '../services/priceItems';
import { priceItemKeys } from '../services/priceItems';

export function usePriceItemsQuery(filters) {
  return usePagedQuery({
    queryKey: priceItemKeys.getList(filters),
    fetchPage: (api, page) => priceItemService.fetchPriceItems(api, { ...page, ...filters }),
    placeholderData: keepPreviousData,
    isPersisted: !filters.search,
  });
}

export function usePriceItemQuery(itemId) {
  return useApiQuery({
    queryKey: priceItemKeys.getDetail(itemId),
    fetchData: (api) => priceItemService.fetchPriceItem(api, itemId),
  });
}

export function useFixedPricesQuery() {
  return useApiQuery({
    queryKey: priceItemKeys.fixedPrices,
    fetchData: priceItemService.fetchFixedPrices,
  });
}

/** Creates an item, or with `itemId` updates it. */
export function useSavePriceItemMutation(itemId) {
  return useApiMutation({
    sendData: (api, values) =>
      itemId
        ? priceItemService.updatePriceItem(api, itemId, values)
        : priceItemService.createPriceItem(api, values),
    resources: ['price-items'],
  });
}

/** Takes a LocalFile. */
export function usePriceImportMutation({ isPreview }) {
  const { fileSystem } = useDependencies();
  return useApiMutation({
    async sendData(api, file) {
      priceItemService.checkImportSize(file);
      const filePart = await fileSystem.createFormPart(file);
      return priceItemService.importPriceItems(api, filePart, isPreview);
    },
    resources: isPreview ? [] : ['price-items'],
  });
}
