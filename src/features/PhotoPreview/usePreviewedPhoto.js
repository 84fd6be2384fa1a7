import { useEffect, useMemo, useRef } from 'react';
import { usePhoto, usePhotos } from '../../data/photos/queries';

const LOAD_AHEAD = 5;

/**
 * The photo named in the address, among its neighbours. When it is deleted, the
 * one that took its place is shown; `index` is -1 once there is none.
 */
export const usePreviewedPhoto = ({ photoId, projectId, ...filters }) => {
  const list = usePhotos({ ...filters, project_id: projectId });
  const lastIndex = useRef(null);
  const found = list.photos.findIndex(photo => photo.id === photoId);
  // A link may name a photo beyond the pages loaded; that one is shown alone.
  const isOutside = found < 0 && lastIndex.current === null;
  const { photo: alone, ...query } = usePhoto(isOutside ? photoId : undefined);

  const photos = useMemo(
    () => (isOutside ? [alone].filter(Boolean) : list.photos),
    [alone, isOutside, list.photos],
  );
  const index =
    found < 0 ? Math.min(lastIndex.current ?? 0, photos.length - 1) : found;

  const { hasNextPage, isFetching, isError, loadMore } = list;
  useEffect(() => {
    if (found < 0) return;
    lastIndex.current = found;
    const isNearEnd = found >= photos.length - LOAD_AHEAD;
    if (isNearEnd && hasNextPage && !isFetching && !isError) loadMore();
  }, [found, photos.length, hasNextPage, isFetching, isError, loadMore]);

  return {
    photos,
    index,
    hasMore: !isOutside && hasNextPage,
    loadMore,
    query: isOutside ? query : list,
  };
};
