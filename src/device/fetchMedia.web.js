import { downloadFailure, mediaSource } from './mediaAccess';

export const fetchMedia = async url => {
  const source = mediaSource(url);
  const response =
    source &&
    (await fetch(source.uri, { headers: source.headers }).catch(() => null));
  if (!response?.ok) {
    throw downloadFailure(response?.status);
  }
  return response.blob();
};
