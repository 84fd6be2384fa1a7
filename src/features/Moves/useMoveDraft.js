import { useState } from 'react';
import { useApplyMove, useMovePreview } from '../../data/moves';
import { newId } from '../../device/ids';
import { ConflictList } from '../../pickers/events/ConflictList';
import { offerUndo } from '../../pickers/moves/undo';
import { confirm, toast, useGoBack } from '../../widgets';

const confirmConflicts = conflicts =>
  confirm({
    title: 'This would clash',
    message: <ConflictList conflicts={conflicts} />,
    confirmLabel: 'Do it anyway',
    cancelLabel: 'Go back',
  });

/** Previews `request` (null while it is incomplete) and applies exactly what was shown. */
export const useMoveDraft = request => {
  // One id for the screen, so that trying again after a lost reply cannot move everything twice.
  const [id] = useState(newId);
  const applying = useApplyMove();
  const goBack = useGoBack();
  const preview = useMovePreview(request, {
    enabled: !applying.busy && !applying.isSuccess,
  });

  const apply = async () => {
    const { conflicts, fingerprint } = preview.data;
    if (conflicts.length > 0 && !(await confirmConflicts(conflicts))) return;
    try {
      offerUndo(
        await applying.run({
          ...request,
          id,
          fingerprint,
          confirm_conflicts: true,
        }),
      );
      goBack();
    } catch (error) {
      if (error.code === 'id_taken') {
        offerUndo({ id }, 'Your first try went through');
        goBack();
      } else {
        toast.error(error);
        preview.refetch();
      }
    }
  };

  const isCurrent = preview.isSuccess && !preview.isPlaceholderData;
  return {
    preview,
    apply,
    busy: applying.busy,
    ready: isCurrent && preview.data.changes.length > 0,
  };
};
