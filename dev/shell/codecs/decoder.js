import {decodeChunked} from 'audio-decode';
import {createCodedError} from '../../../src/utils/errors';
import {interleaveChannels} from '../../addon/channels';
import {inspectFile} from './inspection';

const CHUNK_FRAMES = 2048;

export const probeFile = async ({uri}) => {
  const {durationSec} = await inspectFile(uri);
  return {durationSec};
};

async function* decodeChunks({content, format, channelCount}) {
  try {
    for await (const {channelData, sampleRate} of decodeChunked(
      content.stream(),
      format,
    )) {
      // The lossy decoders report stereo as mono until the two channels first differ.
      const channels =
        channelCount === 2 && channelData.length === 1
          ? [channelData[0], channelData[0]]
          : channelData;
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
  if (file.format === 'flac' && decodedSec < file.durationSec - 0.001) {
    throw createCodedError(
      'fileTruncated',
      `Decoded ${decodedSec} s of ${file.durationSec} s.`,
    );
  }
  if (decodedSec === 0) {
    throw createCodedError('fileEmpty', 'The file has no audio frames.');
  }
};
