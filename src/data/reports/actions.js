import { pick } from '#rules/collections.js';
import { CONTENT_FIELDS } from '#rules/reports.js';
import { reportsApi } from '../../api/reports';
import { store } from '../../store';
import { outbox } from '../outbox';
import { useWrite } from '../writes';
import { isSameReport } from './pendingLayers';

const QUEUED_FIELDS = [
  'id',
  'project_id',
  'project_name',
  'date',
  'status',
  'submitted_at',
  'version',
  'edit_id',
  ...CONTENT_FIELDS,
];

const unsentItemsOf = report =>
  store
    .getState()
    .outbox.filter(item => item.kind.startsWith('report.') && !item.unreadable)
    .filter(
      item => item.state !== 'done' && isSameReport(item.payload, report),
    );

const discardAll = items => items.map(item => outbox.discard(item.id));

/** Queues the whole report in place of its earlier saves, behind only its own photos. */
export const queueReport = async (report, { submit } = {}) => {
  const outdated = unsentItemsOf(report);
  await outbox.add({
    kind: submit ? 'report.submit' : 'report.draft',
    subject: report.id,
    needs: report.photo_ids,
    payload: pick(report, QUEUED_FIELDS),
  });
  // One that is already on its way stays, and this one follows it.
  await Promise.allSettled(discardAll(outdated));
};

export const discardUnsent = report =>
  Promise.all(discardAll(unsentItemsOf(report)));

const useReportWrite = write => useWrite(write, { changes: ['reports'] });

export const useDeleteDraft = () =>
  useReportWrite(async report => {
    await discardUnsent(report);
    await reportsApi.remove(report.id).catch(error => {
      // It had never left this device.
      if (error.status !== 404) throw error;
    });
  });

export const useDismissDay = () => useReportWrite(reportsApi.dismiss);

export const useApproveReport = () => useReportWrite(reportsApi.approve);

export const useReturnReport = id =>
  useReportWrite(({ comment }) => reportsApi.sendBack(id, comment));
