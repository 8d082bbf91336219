import { keepPreviousData } from '@tanstack/react-query';

import { useApiQuery } from './base';
import { fetchOwnerOverview, searchKeys, searchRecords } from '../services/search';

export function useSearchQuery(query) {
  return useApiQuery({
    queryKey: searchKeys.getResults(query),
    fetchData: (api) => searchRecords(api, query),
    placeholderData: keepPreviousData,
    dependsOn: ['requests', 'invoices', 'properties'],
    isPersisted: false,
  });
}

export function useOwnerOverviewQuery(ownerId) {
  return useApiQuery({
    queryKey: searchKeys.getOwner(ownerId),
    fetchData: (api) => fetchOwnerOverview(api, ownerId),
    dependsOn: ['invoices', 'properties', 'plans', 'key-holdings'],
    isPersisted: false,
  });
}
