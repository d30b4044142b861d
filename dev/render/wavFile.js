import fs from 'node:fs';
import {WaveFile} from 'wavefile';

const FLOAT_BIT_DEPTH = '32f';

/** Returns {channels, sampleRateHz}, with one Float32Array per channel. */
export const readWavFile = filePath => {
  const wav = new WaveFile(fs.readFileSync(filePath));
  wav.toBitDepth(FLOAT_BIT_DEPTH);
  return {
    channels: [wav.getSamples(false, Float32Array)].flat(),
    sampleRateHz: wav.fmt.sampleRate,
  };
};

export const writeWavFile = (filePath, {channels, sampleRateHz}) => {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, FLOAT_BIT_DEPTH, channels);
  fs.writeFileSync(filePath, wav.toBuffer());
};
