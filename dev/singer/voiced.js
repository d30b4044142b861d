import sum from 'lodash/sum';
import {
  createNoise,
  createResonator,
  fadeEdges,
  normalizePeak,
  smoothTrack,
} from './signal';

// An adult male's formants. Other voice types scale them.
const VOWEL_FORMANTS_HZ = {
  a: [700, 1150, 2600, 3300],
  e: [450, 1850, 2550, 3300],
  i: [300, 2150, 2850, 3400],
  o: [450, 820, 2600, 3200],
  u: [330, 750, 2450, 3200],
};
const FORMANT_BANDWIDTHS_HZ = [110, 130, 170, 250];
const SOURCE_CUTOFF_HZ = 150;
// The share of the source that bypasses the formants and supplies the band above them.
const AIR_GAIN = 0.05;
const GLIDE_SEC = 0.015;
const LEVELING_SEC = 0.03;
const FADE_SEC = 0.025;

/** Returns one value per frame, gliding from each note's `getValue(note)` to the next. */
const createTrack = (notes, sampleRateHz, getValue) => {
  const frameCounts = notes.map(note =>
    Math.round(note.durationSec * sampleRateHz),
  );
  const track = new Float64Array(sum(frameCounts));
  let startFrame = 0;
  notes.forEach((note, index) => {
    track.fill(getValue(note), startFrame, startFrame + frameCounts[index]);
    startFrame += frameCounts[index];
  });
  return smoothTrack(track, GLIDE_SEC * sampleRateHz);
};

/** The sum of cos(k * phase) for k from 1 to `harmonicCount`, in closed form. */
const sumHarmonics = (phase, harmonicCount) => {
  const denominator = 2 * Math.sin(phase / 2);
  return Math.abs(denominator) < 1e-7
    ? harmonicCount
    : Math.sin((harmonicCount + 0.5) * phase) / denominator - 0.5;
};

const renderGlottalSource = (notes, options) => {
  const {sampleRateHz, vibratoCents, vibratoHz, breathiness} = options;
  const highestHz =
    Math.max(...notes.map(note => note.pitchHz)) * 2 ** (vibratoCents / 1200);
  const harmonicCount = Math.floor((0.45 * sampleRateHz) / highestHz);
  const fundamentalCut = 1 - 10 ** (options.fundamentalDb / 20);
  const lowPassCoefficient = (2 * Math.PI * SOURCE_CUTOFF_HZ) / sampleRateHz;
  const getNoise = createNoise(options.seed);
  let phase = Math.PI;
  let sample = 0;
  return createTrack(notes, sampleRateHz, note => note.pitchHz).map(
    (pitchHz, frame) => {
      const vibrato = Math.sin(
        (2 * Math.PI * vibratoHz * frame) / sampleRateHz,
      );
      const periodFrames =
        sampleRateHz / (pitchHz * 2 ** ((vibratoCents * vibrato) / 1200));
      phase = (phase + (2 * Math.PI) / periodFrames) % (2 * Math.PI);
      const excitation =
        sumHarmonics(phase, harmonicCount) - fundamentalCut * Math.cos(phase);
      sample += lowPassCoefficient * (excitation - sample);
      const fundamentalLevel =
        SOURCE_CUTOFF_HZ / Math.hypot(SOURCE_CUTOFF_HZ, pitchHz);
      return sample + breathiness * fundamentalLevel * getNoise();
    },
  );
};

const applyFormants = (source, notes, {sampleRateHz, formantScale}) =>
  FORMANT_BANDWIDTHS_HZ.reduce((samples, bandwidthHz, formantIndex) => {
    const resonator = createResonator(sampleRateHz);
    const trackHz = createTrack(
      notes,
      sampleRateHz,
      // On a high note, a singer raises the formant to the fundamental.
      ({vowel = 'a', pitchHz}) =>
        Math.max(
          pitchHz,
          VOWEL_FORMANTS_HZ[vowel][formantIndex] * formantScale,
        ),
    );
    return samples.map(
      (sample, frame) =>
        resonator.process(sample, trackHz[frame], bandwidthHz).low,
    );
  }, source).map((sample, frame) => sample + AIR_GAIN * source[frame]);

/** Renders `notes` ({pitchHz, durationSec, vowel}) legato, at an even level. */
export const renderVoiced = (notes, options) => {
  const {sampleRateHz, peakDb} = options;
  const source = renderGlottalSource(notes, options);
  const samples = applyFormants(source, notes, options);
  const power = smoothTrack(
    samples.map(sample => sample * sample),
    LEVELING_SEC * sampleRateHz,
  );
  const leveled = new Float32Array(
    notes.length > 1
      ? samples.map((sample, frame) => sample / Math.sqrt(power[frame]))
      : samples,
  );
  return normalizePeak(fadeEdges(leveled, FADE_SEC * sampleRateHz), peakDb);
};
