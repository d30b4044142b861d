import {openAsBlob} from 'node:fs';
import {fileURLToPath} from 'node:url';
import getAudioType, {skipId3} from 'audio-type';
import {parseBlob} from 'music-metadata';
import {createCodedError} from '../../../src/utils/errors';
import {findContainerFault} from './container';

const SIGNATURE_BYTES = 4096;

// The formats that at least one of the phones decodes.
const MIME_TYPES = {
  aac: 'audio/aac',
  aiff: 'audio/aiff',
  amr: 'audio/amr',
  caf: 'audio/x-caf',
  flac: 'audio/flac',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  oga: 'audio/ogg',
  opus: 'audio/ogg',
  wav: 'audio/wav',
  webm: 'audio/webm',
};

const openFile = async uri => {
  try {
    const file = await openAsBlob(fileURLToPath(uri));
    await file.slice(0, 1).arrayBuffer();
    return file;
  } catch (error) {
    throw createCodedError('fileUnreadable', error.message);
  }
};

// A header that cannot be parsed, such as one with a damaged tag, may still precede good audio.
const readHeader = (file, format) =>
  parseBlob(file.slice(0, file.size, MIME_TYPES[format]), {
    skipCovers: true,
    skipPostHeaders: true,
  }).then(
    metadata => metadata.format,
    () => ({}),
  );

/** Identifies the file at `uri` by its content. Rejects with the audio interface's file codes. */
export const inspectFile = async uri => {
  const file = await openFile(uri);
  const readBytes = async (position, length) =>
    Buffer.from(await file.slice(position, position + length).arrayBuffer());
  if (file.size === 0) {
    throw createCodedError('fileEmpty', 'The file has 0 bytes.');
  }
  const audioOffset = skipId3(await readBytes(0, SIGNATURE_BYTES));
  if (audioOffset >= file.size) {
    throw createCodedError(
      'fileTruncated',
      'The file ends inside its ID3 tag.',
    );
  }
  // Taggers may leave padding between an ID3 tag and the first MP3 frame.
  const format =
    getAudioType(await readBytes(audioOffset, SIGNATURE_BYTES)) ??
    (audioOffset > 0 ? 'mp3' : null);
  if (!format) {
    throw createCodedError('notAudio', 'The file has no audio signature.');
  }
  if (!MIME_TYPES[format]) {
    throw createCodedError('unsupportedFormat', format.toUpperCase());
  }
  const fault = await findContainerFault({
    format,
    readBytes,
    sizeBytes: file.size,
    audioOffset,
  });
  if (fault) {
    throw createCodedError(
      fault,
      `The ${format} container is incomplete or encrypted.`,
    );
  }
  const content = file.slice(audioOffset);
  const {duration, numberOfChannels} = await readHeader(content, format);
  return {
    content,
    format,
    durationSec: duration || 0,
    channelCount: numberOfChannels,
  };
};
