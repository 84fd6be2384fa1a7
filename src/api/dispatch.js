import { api, resource } from './client';

/** `save` changes the record when given the version that was seen, and otherwise creates it. */
const savable = path => {
  const calls = resource(path);
  const save = ({ id, ...fields }) =>
    fields.version ? calls.change(id, fields) : calls.create({ id, ...fields });
  return { ...calls, save };
};

export const eventsApi = {
  ...resource('/events'),
  calendar: query => api.get('/calendar', query),
  calendarParts: request => api.post('/calendar/parts', request),
  tasks: async query => (await api.get('/calendar/tasks', query)).items,
  availability: booking => api.post('/dispatch/availability', booking),
  suggestion: request => api.post('/dispatch/suggestion', request),
};

export const clashesApi = {
  list: page => api.get('/clashes', page),
  count: async () => (await api.get('/clashes/count')).count,
};

export const absencesApi = savable('/absences');

export const crewsApi = savable('/crews');
