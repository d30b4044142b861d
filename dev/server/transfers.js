import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {mkdir, open} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {pathToFileURL} from 'node:url';
import {assertPathInside} from './guards';

export const getUploadDirectory = directory => path.join(directory, 'uploads');

/** Stores a picked file under a generated name and responds with its URI. */
export const receiveUpload = async (request, response, directory) => {
  await mkdir(getUploadDirectory(directory), {recursive: true});
  const filePath = path.join(getUploadDirectory(directory), randomUUID());
  await pipeline(request, createWriteStream(filePath));
  response.end(pathToFileURL(filePath).href);
};

export const sendDownload = async (response, directory, filePath) => {
  assertPathInside(directory, filePath);
  const file = await open(filePath);
  response.setHeader('Content-Type', 'application/octet-stream');
  await pipeline(file.createReadStream(), response);
};
