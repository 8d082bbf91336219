import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as propertyService from '../services/properties';
import { propertyKeys } from '../services/properties';

const PAGE_SIZE = 100;

export function usePropertiesQuery() {
  return usePagedQuery({
    queryKey: propertyKeys.list,
    fetchPage: (api, page) => propertyService.fetchProperties(api, { ...page, limit: PAGE_SIZE }),
  });
}

export function usePropertyQuery(propertyId) {
  const queryClient = useQueryClient();
  const list = queryClient.getQueryState(propertyKeys.list);
  return useApiQuery({
    queryKey: propertyKeys.getDetail(propertyId),
    fetchData: (api) => propertyService.fetchProperty(api, propertyId),
    initialData: () =>
      list?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === propertyId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  });
}

export function useCreatePropertyMutation() {
  return useApiMutation({ sendData: propertyService.createProperty, resources: ['properties'] });
}

export function useUpdatePropertyMutation(propertyId) {
  return useApiMutation({
    sendData: (api, patch) => propertyService.updateProperty(api, propertyId, patch),
    resources: ['properties'],
  });
}

export function useDeletePropertyMutation(propertyId) {
  return useApiMutation({
    sendData: (api) => propertyService.deleteProperty(api, propertyId),
    resources: ['properties', 'requests', 'plans', 'key-holdings'],
  });
}
