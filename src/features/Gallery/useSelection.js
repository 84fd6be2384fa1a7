import { useCallback, useMemo, useState } from 'react';

/** Which of `photos` are ticked. `ids` is null outside selection mode. */
export const useSelection = photos => {
  const [ids, setIds] = useState(null);

  /** Ticks the group, or unticks it when all of it is ticked. */
  const toggle = useCallback(
    group =>
      setIds(before => {
        const next = new Set(before);
        const untick = group.every(photo => next.has(photo.id));
        group.forEach(photo =>
          untick ? next.delete(photo.id) : next.add(photo.id),
        );
        return next;
      }),
    [],
  );

  return useMemo(() => {
    const byId = new Map(ids ? photos.map(photo => [photo.id, photo]) : []);
    return {
      ids,
      // In the order ticked, which a ledger keeps.
      chosen: [...(ids ?? [])].map(id => byId.get(id)).filter(Boolean),
      toggle,
      start: (group = []) => setIds(new Set(group.map(photo => photo.id))),
      stop: () => setIds(null),
    };
  }, [ids, photos, toggle]);
};
