import { FORM_HEADERS, fileForm } from '../device/formData';
import { api } from './client';

// A large photo on a weak signal outlasts the client's usual patience.
const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;

export const uploadMedia = (file, config = {}) =>
  api.post('/media', fileForm(file), {
    timeout: UPLOAD_TIMEOUT_MS,
    ...config,
    headers: { ...FORM_HEADERS, ...config.headers },
  });

export const photosApi = {
  list: params => api.get('/photos', params),
  read: id => api.get(`/photos/${id}`),
  create: (body, config) => api.post('/photos', body, config),
  change: (id, patch, config) => api.patch(`/photos/${id}`, patch, config),
  remove: id => api.delete(`/photos/${id}`),
  restore: id => api.post(`/photos/${id}/restore`),
  crops: id => api.get(`/photos/${id}/crops`),
  counts: projectId => api.get(`/projects/${projectId}/photo-counts`),
};
