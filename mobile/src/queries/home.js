import { useApiQuery } from './base';
import { useCatalogueQuery } from './catalogue';
import { usePropertiesQuery } from './properties';
import { useRequestsQuery } from './requests';
import { fetchHome, homeKeys } from '../services/home';
import { REQUEST_FILTERS } from '../services/requests';

export function useHomeQuery() {
  return useApiQuery({
    queryKey: homeKeys.all,
    fetchData: fetchHome,
    dependsOn: ['properties', 'requests', 'visits', 'plans', 'key-holdings', 'leak-alerts'],
  });
}

/** Keeps what the other tabs and the wizard need in the cache, so that they open offline. */
export function useOwnerPrefetch() {
  usePropertiesQuery();
  useRequestsQuery(REQUEST_FILTERS.open);
  useCatalogueQuery();
}
