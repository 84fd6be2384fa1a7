import { queryClient } from '../queryClient';

export const photoKey = id => ['photos', 'one', id];

export const refreshPhotos = () =>
  queryClient.invalidateQueries({ queryKey: ['photos'] });

export const rememberPhoto = photo =>
  queryClient.setQueryData(photoKey(photo.id), photo);

/** A copy from any list already fetched, so a photo opens at once and offline. */
export const listedPhoto = id =>
  queryClient
    .getQueriesData({ queryKey: ['photos', 'list'] })
    .flatMap(([, data]) => data?.pages ?? [data])
    .flatMap(page => page?.items ?? [])
    .find(photo => photo.id === id);
