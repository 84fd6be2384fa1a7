import ReactNativeBlobUtil from 'react-native-blob-util';
import { downloadFailure, mediaSource } from './mediaAccess';

/** Saves one of the server's files at `path`. */
export const downloadTo = async (path, url) => {
  const { uri, headers } = mediaSource(url);
  const response = await ReactNativeBlobUtil.config({ path })
    .fetch('GET', uri, headers)
    .catch(() => null);
  const status = response?.info().status;
  if (status !== 200) {
    throw downloadFailure(status);
  }
};
