import { fileForm, FORM_HEADERS } from '../device/formData';
import { api } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

const columnPairs = columns =>
  columns &&
  Object.entries(columns)
    .map(pair => pair.join(':'))
    .join(',');

export const sheetsApi = {
  send: (kind, file, { columns, ...params }) =>
    api.post(`/imports/${kind}`, fileForm(file), {
      params: { ...params, columns: columnPairs(columns) || undefined },
      headers: FORM_HEADERS,
      timeout: UPLOAD_TIMEOUT_MS,
    }),
  exportUrl: (kind, { format, project_id }) =>
    `/exports/${kind}?format=${format}${project_id ? `&project_id=${encodeURIComponent(project_id)}` : ''}`,
};
