import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { store } from '../../store';
import { ledgerSlice } from '../../store/ledgerSlice';
import { onSignOut } from '../session';

const { added, removed, swapped, cleared } = ledgerSlice.actions;
const NONE = [];

onSignOut(() => store.dispatch(cleared()));

export const dropFromLedger = photo =>
  store.dispatch(removed({ projectId: photo.project_id, ids: [photo.id] }));

/** The project's photos chosen for a ledger, in the order that they were chosen. */
export const useLedgerSelection = projectId => {
  const chosen = useSelector(state => state.ledger[projectId] ?? NONE);
  return useMemo(() => {
    const has = id => chosen.includes(id);
    const add = ids => store.dispatch(added({ projectId, ids }));
    const remove = ids => store.dispatch(removed({ projectId, ids }));
    return {
      ids: chosen,
      has,
      add,
      remove,
      toggle: id => (has(id) ? remove([id]) : add([id])),
      swap: (first, second) =>
        store.dispatch(swapped({ projectId, first, second })),
      clear: () => remove(chosen),
    };
  }, [chosen, projectId]);
};
