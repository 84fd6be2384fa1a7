import { sameSlot } from '#rules/reports.js';
import { useDeleteDraft } from '../../../data/reports/actions';
import { useOwnDays } from '../../../data/reports/queries';
import {
  attempt,
  Button,
  confirm,
  FormError,
  Row,
  Screen,
  toast,
  useGoBack,
} from '../../../widgets';
import { useNewPhotos } from '../useNewPhotos';
import { useReportForm } from '../useReportForm';
import { DraftClash } from './DraftClash';
import { ReportFields } from './ReportFields';
import { ReviewComment, SendingNote } from './ReportNotes';
import { SlotCard } from './SlotCard';

const describeSaving = ({ isNew, unsent }) => {
  if (isNew) return 'Saves as you type';
  return unsent ? 'Saved on this device' : 'Saved';
};

const askToSubmitBlank = () =>
  confirm({
    title: 'Submit with no work described?',
    message: 'You cannot change a report once it is submitted.',
    confirmLabel: 'Submit anyway',
    cancelLabel: 'Keep editing',
  });

const askToDelete = () =>
  confirm({
    title: 'Delete this draft?',
    message: 'Its photos stay in the project.',
    confirmLabel: 'Delete',
    tone: 'error',
  });

export const ReportEditor = ({ report, onOpenSlot }) => {
  const goBack = useGoBack();
  const { reports } = useOwnDays();
  const deletion = useDeleteDraft();
  const { form, sitting } = useReportForm(report, async ({ work_text }) => {
    if (!work_text && !(await askToSubmitBlank())) return false;
    await sitting.submit();
  });
  const newPhotos = useNewPhotos(report.project_id, sitting);
  const theirs = report.unsent?.failed?.error.current;

  const saveDraft = async () => {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return;
    if (await attempt(() => sitting.save(), 'Draft saved')) goBack();
  };

  const deleteDraft = async () => {
    await sitting.flush();
    if (!(await askToDelete())) return;
    const remove = () => deletion.run(report);
    if (await attempt(remove, 'Draft deleted')) goBack();
  };

  const moveTo = async slot => {
    if (sameSlot(slot, report)) return;
    if (reports.some(other => sameSlot(other, slot))) {
      toast.info('You already have a report for that day. Here it is.');
    } else if (!report.isNew || sitting.hasUnsavedTyping()) {
      // Photos belong to their project, and stay behind in it.
      const photos = slot.project_id !== report.project_id && { photo_ids: [] };
      const move = () => sitting.save({ ...slot, ...photos });
      if (!(await attempt(move, 'Report moved'))) return;
    }
    onOpenSlot(slot);
  };

  const mayDelete = !report.isNew && report.status === 'draft' && !theirs;
  return (
    <Screen
      scroll
      title="Daily report"
      subtitle={describeSaving(report)}
      actions={[
        mayDelete && {
          icon: 'trash-outline',
          label: 'Delete draft',
          onPress: deleteDraft,
        },
      ]}
      footer={
        <>
          <FormError form={form} />
          <Row>
            <Button
              grow
              variant="outline"
              title="Save draft"
              onPress={saveDraft}
            />
            <Button
              grow
              title={report.status === 'returned' ? 'Resubmit' : 'Submit'}
              busy={form.busy}
              disabled={newPhotos.isPreparing || Boolean(theirs)}
              onPress={form.submit}
            />
          </Row>
        </>
      }
    >
      {theirs ? (
        <DraftClash report={report} theirs={theirs} sitting={sitting} />
      ) : (
        <SendingNote report={report} />
      )}
      <ReviewComment report={report} />
      <SlotCard
        slot={{ project_id: report.project_id, date: report.date }}
        onChange={moveTo}
      />
      <ReportFields
        report={report}
        form={form}
        sitting={sitting}
        newPhotos={newPhotos}
      />
    </Screen>
  );
};
