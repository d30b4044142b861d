import {decodeChunked} from 'audio-decode';
import {createCodedError} from '../../../src/utils/errors';
import {interleaveChannels} from '../../samples';
import {inspectFile} from './inspection';

const READ_BYTES = 2 ** 18;
// On every read the MP4 decoder copies all earlier ones, until it finds the index at the end.
const MP4_READ_BYTES = 2 ** 24;
const CHUNK_FRAMES = 32768;
// ALAC stores 5.1 as C L R Ls Rs LFE, and the core expects L R C LFE Ls Rs.
const ALAC_SURROUND_INDEXES = [1, 2, 0, 5, 3, 4];

export const probeFile = async ({uri}) => {
  const {durationSec} = await inspectFile(uri);
  return {durationSec};
};

async function* readContent(content, format) {
  const readSize = format === 'm4a' ? MP4_READ_BYTES : READ_BYTES;
  for (let start = 0; start < content.size; start += readSize) {
    yield await content.slice(start, start + readSize).arrayBuffer();
  }
}

const arrangeChannels = (channels, {codec, channelCount}) => {
  if (codec === 'ALAC' && channels.length === ALAC_SURROUND_INDEXES.length) {
    return ALAC_SURROUND_INDEXES.map(index => channels[index]);
  }
  // The lossy decoders report stereo as mono until the two channels first differ.
  return channelCount === 2 && channels.length === 1
    ? [channels[0], channels[0]]
    : channels;
};

async function* decodeChunks({content, format, ...header}) {
  try {
    for await (const {channelData, sampleRate} of decodeChunked(
      readContent(content, format),
      format,
    )) {
      const channels = arrangeChannels(channelData, header);
      for (let start = 0; start < channels[0].length; start += CHUNK_FRAMES) {
        yield {
          samples: interleaveChannels(
            channels.map(channel =>
              channel.subarray(start, start + CHUNK_FRAMES),
            ),
          ),
          channelCount: channels.length,
          sampleRateHz: sampleRate,
        };
      }
    }
  } catch {
    throw createCodedError('unsupportedFormat', format.toUpperCase());
  }
}

/** Passes `{samples, channelCount, sampleRateHz}` chunks to `writeFrames` until it returns false. */
export const decodeFile = async ({uri}, writeFrames) => {
  const file = await inspectFile(uri);
  let decodedSec = 0;
  for await (const chunk of decodeChunks(file)) {
    if (!(await writeFrames(chunk))) {
      return;
    }
    decodedSec +=
      chunk.samples.length / chunk.channelCount / chunk.sampleRateHz;
  }
  // FLAC declares an exact length and no size, so only decoding shows that it is cut off.
  if (
    file.format === 'flac' &&
    (decodedSec === 0 || decodedSec < file.durationSec - 0.001)
  ) {
    throw createCodedError(
      'fileTruncated',
      `Decoded ${decodedSec} s of ${file.durationSec} s.`,
    );
  }
  if (decodedSec === 0) {
    throw createCodedError('fileEmpty', 'The file has no audio frames.');
  }
};
