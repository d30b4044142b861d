import {createNoise, createResonator, fadeEdges, normalizePeak} from './signal';

const FADE_SEC = 0.015;

// `levelDb` is the peak relative to the vowels of a phrase.
export const UNVOICED_SOUNDS = {
  s: {frequencyHz: 7200, bandwidthHz: 4500, levelDb: -7},
  sh: {frequencyHz: 3800, bandwidthHz: 2800, levelDb: -9},
  h: {frequencyHz: 1500, bandwidthHz: 3500, levelDb: -20},
  breath: {frequencyHz: 1800, bandwidthHz: 4000, levelDb: -26},
};

export const renderUnvoiced = (
  sound,
  {sampleRateHz, durationSec, peakDb, seed},
) => {
  const {frequencyHz, bandwidthHz} = UNVOICED_SOUNDS[sound];
  const getNoise = createNoise(seed);
  const stages = [createResonator(sampleRateHz), createResonator(sampleRateHz)];
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz)).map(
    () =>
      stages.reduce(
        (sample, stage) => stage.process(sample, frequencyHz, bandwidthHz).band,
        getNoise(),
      ),
  );
  return normalizePeak(fadeEdges(samples, FADE_SEC * sampleRateHz), peakDb);
};
