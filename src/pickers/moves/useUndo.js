import { useUndoMove } from '../../data/moves';
import { attempt, toast } from '../../widgets';
import { saveWithConsent } from '../events/consent';

export const useUndo = () => {
  const undoing = useUndoMove();
  const undo = ({ id }) =>
    attempt(async () => {
      if (await saveWithConsent(consents => undoing.run({ id, ...consents })))
        toast.success('Undone');
    });
  const offerUndo = (move, message = move.title) =>
    toast.success(message, {
      action: { label: 'Undo', onPress: () => undo(move) },
    });
  return { undo, offerUndo, busy: undoing.busy };
};
