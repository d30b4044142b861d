import memoize from 'lodash/memoize';
import {createCodedError} from '../../src/utils/errors';
import {getShellUrl} from './serverUrl';

const pickedFiles = new Map();

const fetchOrThrow = async (url, options) => {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response;
};

const uploadFile = memoize(file =>
  fetchOrThrow(getShellUrl('upload'), {method: 'POST', body: file}).then(
    response => response.text(),
    error => Promise.reject(createCodedError('fileUnreadable', error.message)),
  ),
);

/** A picked file is uploaded on first use, so that the app can refuse an oversized one at once. */
export const getServerUri = uri =>
  pickedFiles.has(uri) ? uploadFile(pickedFiles.get(uri)) : uri;

/** Resolves to a File, or to null if cancelled. */
export const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });

export const filePicker = {
  pickAudioFile: async () => {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const uri = `picked:${pickedFiles.size}`;
    pickedFiles.set(uri, file);
    return {uri, name: file.name, sizeBytes: file.size};
  },
};

export const share = {
  shareFile: async ({path, mimeType}) => {
    // Read whole before resolving, because the app may then delete the file.
    const response = await fetchOrThrow(getShellUrl('download', {path}));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([await response.blob()], {type: mimeType}),
    );
    link.download = path.split('/').at(-1);
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
