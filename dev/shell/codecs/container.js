import {createCodedError} from '../../../src/utils/errors';

// The decoders accept cut-off and encrypted files silently, so the container is checked first.
// `readBytes(position, length)` returns a Buffer, which is shorter at the end of the file.

const CHUNK_HEADER_BYTES = 8;
// A program that writes to a pipe cannot seek back, and leaves a size of 0 or at least this.
const PLACEHOLDER_CHUNK_BYTES = 0x7f000000;
const XING_SEARCH_BYTES = 64;
const XING_COUNT_FLAGS = 3;
// Some encoders count tags in the Xing size, and editing the tags leaves it stale.
const XING_SIZE_TOLERANCE = 0.9;
// The first sample entry's type follows the 'stsd' box type by 12 bytes.
const ENCRYPTED_SAMPLE_ENTRY = /stsd.{12}(drms|enca|aavd)/s;

const createTruncationError = detail =>
  createCodedError('fileTruncated', `The file ends ${detail}.`);

/** Returns the end of the last of `requiredIds` in a RIFF or IFF file. */
const findChunksEnd = async (
  {readBytes, sizeBytes},
  requiredIds,
  isLittleEndian,
) => {
  const missingIds = new Set(requiredIds);
  let position = 12;
  while (position + CHUNK_HEADER_BYTES <= sizeBytes) {
    const header = await readBytes(position, CHUNK_HEADER_BYTES);
    const chunkBytes = isLittleEndian
      ? header.readUInt32LE(4)
      : header.readUInt32BE(4);
    const isPlaceholder =
      chunkBytes === 0 || chunkBytes >= PLACEHOLDER_CHUNK_BYTES;
    const end = position + CHUNK_HEADER_BYTES + chunkBytes;
    missingIds.delete(header.toString('latin1', 0, 4));
    if (missingIds.size === 0 && (isPlaceholder || end <= sizeBytes)) {
      return isPlaceholder ? sizeBytes : end;
    }
    position = end + (chunkBytes % 2);
  }
  throw createTruncationError('before its audio chunk does');
};

const checkMp3 = async ({readBytes, sizeBytes, audioOffset}) => {
  const frame = await readBytes(audioOffset, XING_SEARCH_BYTES);
  const tagOffset = frame.toString('latin1').search(/(Xing|Info).{12}/s);
  const hasByteCount =
    tagOffset >= 0 &&
    (frame.readUInt32BE(tagOffset + 4) & XING_COUNT_FLAGS) === XING_COUNT_FLAGS;
  if (
    hasByteCount &&
    sizeBytes < frame.readUInt32BE(tagOffset + 12) * XING_SIZE_TOLERANCE
  ) {
    throw createTruncationError('before the size in its Xing header');
  }
};

const getBoxBytes = (header, remainingBytes) => {
  const boxBytes = header.readUInt32BE(0);
  const hasLargeSize = boxBytes === 1 && header.length === 16;
  // A size of 0 extends the box to the end of the file.
  return (
    (hasLargeSize ? Number(header.readBigUInt64BE(8)) : boxBytes) ||
    remainingBytes
  );
};

const checkMp4 = async ({readBytes, sizeBytes}) => {
  const completeBoxTypes = new Set();
  let position = 0;
  while (position + CHUNK_HEADER_BYTES <= sizeBytes) {
    const header = await readBytes(position, 16);
    const type = header.toString('latin1', 4, 8);
    const boxBytes = getBoxBytes(header, sizeBytes - position);
    if (position + boxBytes > sizeBytes) {
      completeBoxTypes.delete(type);
      break;
    }
    const description =
      type === 'moov' ? await readBytes(position, boxBytes) : '';
    if (ENCRYPTED_SAMPLE_ENTRY.test(description.toString('latin1'))) {
      throw createCodedError('fileProtected', 'The audio track is encrypted.');
    }
    completeBoxTypes.add(type);
    position += boxBytes;
  }
  if (!completeBoxTypes.has('moov') || !completeBoxTypes.has('mdat')) {
    throw createTruncationError('before its moov and mdat boxes do');
  }
};

const CONTAINER_CHECKS = {
  aiff: file => findChunksEnd(file, ['COMM', 'SSND'], false),
  m4a: checkMp4,
  mp3: checkMp3,
  wav: file => findChunksEnd(file, ['fmt ', 'data'], true),
};

/**
 * Rejects a cut-off or encrypted `{format, readBytes, sizeBytes, audioOffset}`. Returns the offset at
 * which decoding must stop, because the AIFF decoder would play a trailing tag as audio.
 */
export const checkContainer = async file =>
  (await CONTAINER_CHECKS[file.format]?.(file)) ?? file.sizeBytes;
