import fs from 'node:fs';
import {WaveFile} from 'wavefile';
import {interleaveChannels} from '.';

const FORMAT_TAGS = {pcm: 1, float: 3, aLaw: 6, muLaw: 7, extensible: 0xfffe};

// A float format chunk ends with a size field, which wavefile omits by default.
const FLOAT_FORMAT_CHUNK_BYTES = 18;

// wavefile's own conversion takes extensible float for integers and scales the two signs unequally.
const createSampleReader = ({container, fmt, data}, formatTag) => {
  const bytes = Buffer.from(data.samples);
  const byteOrder = container === 'RIFX' ? 'BE' : 'LE';
  const byteCount = fmt.blockAlign / fmt.numChannels;
  const fullScale = 2 ** (8 * byteCount - 1);
  if (formatTag === FORMAT_TAGS.float) {
    const method = `read${byteCount === 8 ? 'Double' : 'Float'}${byteOrder}`;
    return index => bytes[method](index * byteCount);
  }
  if (byteCount === 1) {
    return index => bytes[index] / fullScale - 1;
  }
  const method = `readInt${byteOrder}`;
  return index => bytes[method](index * byteCount, byteCount) / fullScale;
};

const decodeWav = bytes => {
  const wav = new WaveFile(bytes);
  const {audioFormat, subformat} = wav.fmt;
  const formatTag =
    audioFormat === FORMAT_TAGS.extensible ? subformat[0] : audioFormat;
  if (formatTag === FORMAT_TAGS.aLaw) {
    wav.fromALaw();
  } else if (formatTag === FORMAT_TAGS.muLaw) {
    wav.fromMuLaw();
  } else if (formatTag !== FORMAT_TAGS.pcm && formatTag !== FORMAT_TAGS.float) {
    throw new Error(
      `format tag ${formatTag} is not PCM, float, A-law or µ-law`,
    );
  }

  const {numChannels, blockAlign, sampleRate} = wav.fmt;
  const frameCount = Math.floor(wav.data.samples.length / blockAlign);
  const readSample = createSampleReader(wav, formatTag);
  return {
    channels: Array.from({length: numChannels}, (_, channelIndex) =>
      new Float32Array(frameCount).map((_, frame) =>
        readSample(frame * numChannels + channelIndex),
      ),
    ),
    sampleRateHz: sampleRate,
  };
};

/** Returns {channels, sampleRateHz}, with one Float32Array per channel. */
export const readWavFile = filePath => {
  try {
    return decodeWav(fs.readFileSync(filePath));
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as WAV: ${error.message}`);
  }
};

/** Returns {samples, sampleRateHz}. Throws if the file has no frames. */
export const readFirstChannel = filePath => {
  const {channels, sampleRateHz} = readWavFile(filePath);
  if (!channels[0]?.length) {
    throw new Error(`${filePath} holds no audio frames`);
  }
  return {samples: channels[0], sampleRateHz};
};

export const writeWavFile = (filePath, {channels, sampleRateHz}) => {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, '32f', []);
  wav.data.samples = new Uint8Array(interleaveChannels(channels).buffer);
  wav.fmt.chunkSize = FLOAT_FORMAT_CHUNK_BYTES;
  fs.writeFileSync(filePath, wav.toBuffer());
};
