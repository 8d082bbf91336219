import { useApiQuery, usePagedQuery } from './base';
import { fetchProfessional, fetchProfessionals, professionalKeys } from '../services/professionals';

/** The vetted professionals of `category`, or all of them. */
export function useProfessionalsQuery(category) {
  return usePagedQuery({
    queryKey: professionalKeys.getList(category),
    fetchPage: (api, page) => fetchProfessionals(api, { ...page, category }),
  });
}

export function useProfessionalQuery(professionalId) {
  return useApiQuery({
    queryKey: professionalKeys.getDetail(professionalId),
    fetchData: (api) => fetchProfessional(api, professionalId),
  });
}
