import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {measureBandSlopes, measureDelayMs} from '../../support/spectral/delay';
import {
  getEnvelopeErrorDb,
  measureEnvelope,
} from '../../support/spectral/envelope';
import {DEFAULT_SAMPLE_RATE_HZ} from '../../../dev/addon/offlineCore';
import {
  getCents,
  measurePitchHz,
  measurePitchTrack,
} from '../../support/measurePitch';
import {measurePeak} from '../../support/measurements';
import {
  ANALYSIS_RATE_HZ,
  createSpectrumAnalyzer,
} from '../../support/spectral/spectrum';

const DECIMATION = DEFAULT_SAMPLE_RATE_HZ / ANALYSIS_RATE_HZ;
// Covers a synthesized note's fade and the pitch measure's window.
const EDGE_SEC = 0.08;

const getSpectrum = createSpectrumAnalyzer(1024);

// A synthesized vowel has too little treble to need a low-pass filter first.
const decimate = samples =>
  samples.filter((_, frame) => frame % DECIMATION === 0);

export const transposeHz = (pitchHz, semitones) =>
  pitchHz * 2 ** (semitones / 12);

/** Returns a held note's offsets from `referenceHz` in cents. One without pitch is -Infinity. */
export const measureOffsetsCents = (
  samples,
  referenceHz,
  {sampleRateHz = DEFAULT_SAMPLE_RATE_HZ, ...options} = {},
) =>
  measurePitchTrack(samples, sampleRateHz, {
    startSec: EDGE_SEC,
    endSec: samples.length / sampleRateHz - EDGE_SEC,
    hopSec: 0.02,
    ...options,
  }).map(({pitchHz}) => getCents(pitchHz, referenceHz));

export const measureWorstErrorCents = (...args) => {
  const offsetsCents = measureOffsetsCents(...args);
  return offsetsCents.length > 0 ? measurePeak(offsetsCents) : NaN;
};

/** Returns the shift of held vowel `dry`'s spectral envelope that fits `wet`'s best. */
export const measureFormantShiftSemitones = (dry, wet) => {
  const envelopes = [dry, wet].map(samples =>
    measureEnvelope(
      getSpectrum(
        decimate(samples),
        Math.round(samples.length / DECIMATION / 2),
      ),
      measurePitchHz(samples, DEFAULT_SAMPLE_RATE_HZ),
    ),
  );
  return minBy(range(-14, 14, 0.25), semitones =>
    getEnvelopeErrorDb(...envelopes, semitones),
  );
};

export const measurePhraseDelayMs = (dry, wet) =>
  measureDelayMs(
    measureBandSlopes(decimate(dry)),
    measureBandSlopes(decimate(wet)),
  );
