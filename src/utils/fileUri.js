const FILE_SCHEME = 'file://';

export const convertPathToFileUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** The path has no trailing slash. */
export const convertFileUriToPath = uri =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length)).replace(/\/$/, '');
