import { changesOfKind } from '#rules/moves/changes.js';
import { countOf } from '#rules/text.js';
import { useApplyMove, usePreviewOnce } from '../../data/moves';
import { ask, Column, toast } from '../../widgets';
import { ConflictList } from '../events/ConflictList';
import { saveWithConsent } from '../events/consent';
import { ChangeList } from './ChangeList';
import { useUndo } from './useUndo';

const askToTakeBookings = (bookings, conflicts) =>
  ask({
    title: `Take ${countOf(bookings.length, 'booking')} along?`,
    body: (
      <Column>
        <ConflictList title="Moving them would clash" conflicts={conflicts} />
        <ChangeList changes={bookings} />
      </Column>
    ),
    answers: [
      { value: 'leave', title: 'Leave them', variant: 'outline' },
      { value: 'take', title: 'Move them' },
    ],
  });

/** Moves made from a drag or a menu. Each asks what it must, offers Undo, and resolves to whether it was applied. */
export const useMoveActions = () => {
  const previewing = usePreviewOnce();
  const applying = useApplyMove();
  const { offerUndo } = useUndo();

  const report = async (work, message) => {
    try {
      const move = await work;
      if (move) offerUndo(move, message);
      return Boolean(move);
    } catch (error) {
      toast.error(error);
      return false;
    }
  };

  const slipAsShown = async (request, preview) => {
    const bookings = changesOfKind(preview.changes, 'event');
    const choice =
      bookings.length > 0
        ? await askToTakeBookings(bookings, preview.conflicts)
        : 'leave';
    if (choice === 'leave') {
      // With `old_starts` the tasks are saved already, so nothing is left to do.
      if (request.old_starts) return null;
      return applying.run({ ...request, take_bookings: false });
    }
    if (!choice) return null;
    try {
      return await applying.run({
        ...request,
        fingerprint: preview.fingerprint,
        confirm_conflicts: true,
      });
    } catch (error) {
      if (error.code !== 'move_changed') throw error;
      return slipAsShown(request, error.body.preview);
    }
  };

  const slip = async request =>
    slipAsShown(request, await previewing.run(request));

  return {
    edit: (changes, message) =>
      report(
        saveWithConsent(consents =>
          applying.run({ kind: 'edit', ...changes, ...consents }),
        ),
        message,
      ),
    slip: ({ projectId, task }) =>
      report(slip({ kind: 'slip', project_id: projectId, task })),
    replan: projectId =>
      report(
        slip({ kind: 'replan', project_id: projectId }),
        'Replanned from today',
      ),
    offerBookings: ({ projectId, oldStarts }) =>
      report(
        slip({ kind: 'slip', project_id: projectId, old_starts: oldStarts }),
        'Bookings moved',
      ),
  };
};
