import path from 'node:path';
import {createCodedError} from '../../src/utils/errors';

/** Refuses other hosts (DNS rebinding) and other origins, except for a link to the page itself. */
export const isTrustedRequest = ({headers, method, socket, url}) => {
  const hosts = ['127.0.0.1', 'localhost'].map(
    hostname => new URL(`http://${hostname}:${socket.localPort}`).host,
  );
  const isOwnOrigin = [undefined, `http://${headers.host}`].includes(
    headers.origin,
  );
  const isOwnSite = [undefined, 'none', 'same-origin'].includes(
    headers['sec-fetch-site'],
  );
  const isPageLink =
    method === 'GET' && url === '/' && headers['sec-fetch-dest'] === 'document';
  const isPathTarget = /^\/(?![/\\])/.test(url);
  return (
    isPathTarget &&
    hosts.includes(headers.host) &&
    isOwnOrigin &&
    (isOwnSite || isPageLink)
  );
};

const hasTraversal = text =>
  text.includes('\0') || text.split(/[/\\]/).includes('..');

const createPathError = filePath =>
  createCodedError(
    'pathRefused',
    `"${filePath}" is outside the profile's data directory.`,
  );

export const assertPathInside = (directory, filePath) => {
  if (hasTraversal(filePath) || !filePath.startsWith(directory + path.sep)) {
    throw createPathError(filePath);
  }
};

/**
 * The shell does not know which strings of a core command are paths, so each is checked as one.
 * A relative string resolves under the server's working directory, which is in the data directory.
 */
export const assertCommandStringInside = (directory, text) => {
  if (path.isAbsolute(text)) {
    assertPathInside(directory, text);
  } else if (hasTraversal(text)) {
    throw createPathError(text);
  }
};

export const getProfileDirectory = (dataDirectory, profileId) => {
  if (!/^[0-9a-f-]{36}$/.test(profileId)) {
    throw createCodedError(
      'pathRefused',
      `profileId "${profileId}" is not a UUID.`,
    );
  }
  return path.join(dataDirectory, 'profiles', profileId);
};
