export const professionalKeys = {
  getList: (category) => ['professionals', 'list', category ?? null],
  getDetail: (professionalId) => ['professionals', 'detail', professionalId],
};

export function fetchProfessionals(api, params) {
  return api.get('/professionals', { params });
}

/** @returns {Promise<import('./generated/api').components['schemas']['ProfessionalDetailResponse']>} */
export function fetchProfessional(api, professionalId) {
  return api.get(`/professionals/${professionalId}`);
}
