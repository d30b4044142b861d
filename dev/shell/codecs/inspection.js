import {openAsBlob} from 'node:fs';
import {fileURLToPath} from 'node:url';
import getAudioType, {skipId3} from 'audio-type';
import {parseBlob} from 'music-metadata';
import {createCodedError} from '../../../src/utils/errors';
import {checkContainer} from './container';

const SIGNATURE_BYTES = 4096;
// It also reads as an MPEG frame sync.
const UTF16_BYTE_ORDER_MARK = 'fffe';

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

const detectFormat = (signature, hasId3Tag) => {
  if (signature.toString('hex', 0, 2) === UTF16_BYTE_ORDER_MARK) {
    return null;
  }
  // Taggers may leave padding between an ID3 tag and the first MP3 frame.
  return getAudioType(signature) ?? (hasId3Tag ? 'mp3' : null);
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
  const format = detectFormat(
    await readBytes(audioOffset, SIGNATURE_BYTES),
    audioOffset > 0,
  );
  if (!format) {
    throw createCodedError('notAudio', 'The file has no audio signature.');
  }
  if (!MIME_TYPES[format]) {
    throw createCodedError('unsupportedFormat', format.toUpperCase());
  }
  const audioEnd = await checkContainer({
    format,
    readBytes,
    sizeBytes: file.size,
    audioOffset,
  });
  const {codec, duration, numberOfChannels, hasAudio, hasVideo} =
    await readHeader(file.slice(audioOffset), format);
  if (hasVideo && !hasAudio) {
    throw createCodedError('notAudio', 'The file has no audio track.');
  }
  return {
    content: file.slice(audioOffset, audioEnd),
    format,
    codec,
    durationSec: duration || 0,
    channelCount: numberOfChannels,
  };
};
