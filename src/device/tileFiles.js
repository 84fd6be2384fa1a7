import ReactNativeBlobUtil from 'react-native-blob-util';
import { downloadTo } from './download';
import { dropTemporaryFile } from './files';
import { uriOf } from './filePaths';
import { downloadFailure, mediaSource } from './mediaAccess';

const { fs } = ReactNativeBlobUtil;

const folder = (projectId = '') => `${fs.dirs.DocumentDir}/tiles/${projectId}`;

/** A tile's address on this device, downloading it the first time. */
export const tileFile = async (projectId, url) => {
  const path = `${folder(projectId)}/${url.replace(/\//g, '_')}`;
  if (!(await fs.exists(path))) {
    // A refusal's body is written out too, and so is half a download.
    const draft = `${path}.part`;
    await downloadTo(draft, url);
    if (!mediaSource(url)) {
      // The user signed out while it was on its way.
      await fs.unlink(draft);
      throw downloadFailure();
    }
    await fs.mv(draft, path);
  }
  return uriOf(path);
};

/** Removes one project's tiles, or with none named, all. */
export const dropTileFiles = projectId =>
  dropTemporaryFile({ uri: uriOf(folder(projectId)) });
