import { api, resource } from './client';

const under = (id, path) => `/projects/${encodeURIComponent(id)}/${path}`;

export const projectsApi = {
  ...resource('/projects'),
  counts: filters => api.get('/projects/counts', filters),
  archived: page => api.get('/projects/archived', page),
  restore: id => api.post(under(id, 'restore')),
  setPin: (id, place) => api.put(under(id, 'pin'), { place }),
  history: (id, page) => api.get(under(id, 'history'), page),
  futureBookings: id => api.get(under(id, 'future-bookings')),
  releaseBookings: id => api.delete(under(id, 'future-bookings')),
  members: id => resource(under(id, 'members')),
  firms: id => resource(under(id, 'firms')),
  contacts: id => resource(under(id, 'contacts')),
};

export const contactsApi = {
  ...resource('/contacts'),
  projects: (id, page) => api.get(`/contacts/${id}/projects`, page),
};

const handoverPath = ({ firm_id }) =>
  firm_id ? '/handover/firm' : '/handover';

export const handoverApi = {
  read: scope => api.get(handoverPath(scope), scope),
  apply: handover => api.post(handoverPath(handover), handover),
};
