// The decoders accept cut-off and encrypted files silently, so the container is checked first.
// `readBytes(position, length)` returns a Buffer, which is shorter at the end of the file.

const CHUNK_HEADER_BYTES = 8;
// A program that writes to a pipe cannot seek back, and leaves a size at or above this.
const PLACEHOLDER_CHUNK_BYTES = 0x7f000000;
const XING_SEARCH_BYTES = 64;
const XING_FRAME_AND_BYTE_COUNT_FLAGS = 3;
// Some encoders count tags in the Xing size, and editing the tags leaves it stale.
const XING_SIZE_TOLERANCE = 0.9;
// The first sample entry's type follows the 'stsd' box type by 12 bytes.
const ENCRYPTED_SAMPLE_ENTRY = /stsd.{12}(drms|enca|aavd)/s;

const findChunkFault = async (
  readBytes,
  sizeBytes,
  audioChunkId,
  isLittleEndian,
) => {
  let position = 12;
  while (position + CHUNK_HEADER_BYTES <= sizeBytes) {
    const header = await readBytes(position, CHUNK_HEADER_BYTES);
    const chunkBytes = isLittleEndian
      ? header.readUInt32LE(4)
      : header.readUInt32BE(4);
    const end = position + CHUNK_HEADER_BYTES + chunkBytes;
    if (header.toString('latin1', 0, 4) === audioChunkId) {
      return end > sizeBytes && chunkBytes < PLACEHOLDER_CHUNK_BYTES
        ? 'fileTruncated'
        : null;
    }
    position = end + (chunkBytes % 2);
  }
  return 'fileTruncated';
};

const findMp3Fault = async (readBytes, sizeBytes, audioOffset) => {
  const frame = await readBytes(audioOffset, XING_SEARCH_BYTES);
  const tagOffset = frame.toString('latin1').search(/(Xing|Info).{12}/s);
  if (tagOffset < 0) {
    return null;
  }
  const flags =
    frame.readUInt32BE(tagOffset + 4) & XING_FRAME_AND_BYTE_COUNT_FLAGS;
  const isShort =
    sizeBytes < frame.readUInt32BE(tagOffset + 12) * XING_SIZE_TOLERANCE;
  return flags === XING_FRAME_AND_BYTE_COUNT_FLAGS && isShort
    ? 'fileTruncated'
    : null;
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

const findMp4Fault = async (readBytes, sizeBytes) => {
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
    if (
      type === 'moov' &&
      ENCRYPTED_SAMPLE_ENTRY.test(
        (await readBytes(position, boxBytes)).toString('latin1'),
      )
    ) {
      return 'fileProtected';
    }
    completeBoxTypes.add(type);
    position += boxBytes;
  }
  return completeBoxTypes.has('moov') && completeBoxTypes.has('mdat')
    ? null
    : 'fileTruncated';
};

/** Returns 'fileTruncated', 'fileProtected' or null. `audioOffset` is the end of any ID3 tag. */
export const findContainerFault = ({
  format,
  readBytes,
  sizeBytes,
  audioOffset,
}) => {
  switch (format) {
    case 'wav':
      return findChunkFault(readBytes, sizeBytes, 'data', true);
    case 'aiff':
      return findChunkFault(readBytes, sizeBytes, 'SSND', false);
    case 'mp3':
      return findMp3Fault(readBytes, sizeBytes, audioOffset);
    case 'm4a':
      return findMp4Fault(readBytes, sizeBytes);
    default:
      return null;
  }
};
