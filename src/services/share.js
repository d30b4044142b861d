import Share from 'react-native-share';
import {convertPathToFileUri} from '../utils/fileUri';

export const createShareService = () => ({
  /** On Android, `path` must lie in the cache directory. */
  shareFile: async ({path, mimeType}) => {
    await Share.open({
      url: convertPathToFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
});
