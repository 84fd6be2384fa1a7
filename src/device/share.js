import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { dropTemporaryFile } from './files';
import { uriOf } from './filePaths';
import { downloadFailure, mediaSource } from './mediaAccess';

export const SHARE_VERB = 'Share';

const sharedFolder = () => `${ReactNativeBlobUtil.fs.dirs.CacheDir}/shared`;

export const clearSharedFiles = () =>
  dropTemporaryFile({ uri: uriOf(sharedFolder()) });

export const shareDownload = async ({ url, filename, mime, title }) => {
  const { uri, headers } = mediaSource(url);
  const path = `${sharedFolder()}/${filename.replace(/[/\\:*?"<>|#%]/g, '-')}`;
  const response = await ReactNativeBlobUtil.config({ path })
    .fetch('GET', uri, headers)
    .catch(() => null);
  const status = response?.info().status;
  if (status !== 200) {
    throw downloadFailure(status);
  }
  await Share.open({
    url: uriOf(path),
    type: mime,
    title,
    failOnCancel: false,
  });
};

export const shareText = async ({ message, title }) => {
  await Share.open({ message, title, failOnCancel: false });
  return 'shared';
};
