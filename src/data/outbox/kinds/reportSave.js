import { contentOf, isEditable, slotOf } from '#rules/reports.js';
import { formatDate } from '#rules/time.js';
import { reportsApi } from '../../../api/reports';
import { refreshAfterSending } from '../../reports/cache';

const put = ({ payload }, config) => {
  const { id, version, edit_id } = payload;
  const draft = { ...slotOf(payload), ...contentOf(payload), version, edit_id };
  return reportsApi.put(id, draft, config);
};

const reportKind = ({ name, title, send }) => ({
  name,
  send,
  refresh: refreshAfterSending,

  describe: ({ payload }) => ({
    icon: 'clipboard-outline',
    title: `${title}: ${payload.project_name}, ${formatDate(payload.date)}`,
    detail: payload.work_text,
  }),

  rebase: (payload, { id, version }) => ({ ...payload, id, version }),

  describeTheirs: current =>
    `${current.work_text || 'No text'}${isEditable(current) ? '' : ` (already ${current.status})`}`,
});

export const reportDraft = reportKind({
  name: 'report.draft',
  title: 'Draft report',
  send: (item, request) => put(item, request()),
});

export const reportSubmit = reportKind({
  name: 'report.submit',
  title: 'Report',
  send: async (item, request) => {
    await put(item, request('draft'));
    await reportsApi.submit(item.payload.id, request());
  },
});
