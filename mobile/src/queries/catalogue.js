import { useApiQuery } from './base';
import { catalogueKeys, fetchCatalogue } from '../services/catalogue';

export function useCatalogueQuery() {
  return useApiQuery({
    queryKey: catalogueKeys.all,
    fetchData: fetchCatalogue,
    dependsOn: ['price-items', 'operator-settings'],
  });
}
