import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { downloadTo } from './download';
import { dropTemporaryFile } from './files';
import { uriOf } from './filePaths';

export const SHARE_VERB = 'Share';

const sharedFolder = () => `${ReactNativeBlobUtil.fs.dirs.CacheDir}/shared`;

export const clearSharedFiles = () =>
  dropTemporaryFile({ uri: uriOf(sharedFolder()) });

export const shareDownload = async ({ url, filename, mime, title }) => {
  const path = `${sharedFolder()}/${filename.replace(/[/\\:*?"<>|#%]/g, '-')}`;
  await downloadTo(path, url);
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
