import { api } from './client';

export const drawingsApi = {
  list: params => api.get('/drawings', params),
  open: body => api.post('/drawings', body),
  change: (id, patch, config) => api.patch(`/drawings/${id}`, patch, config),
};

export const markupsApi = {
  list: params => api.get('/markups', params),
  create: (body, config) => api.post('/markups', body, config),
  erase: (id, config) => api.delete(`/markups/${id}`, config),
  restore: (id, config) => api.post(`/markups/${id}/restore`, {}, config),
};
