import max from 'lodash/max';
import range from 'lodash/range';
import {ANALYSIS_RATE_HZ, convertPowerToDb, getBandPower} from './spectrum';

const POINTS_PER_SEMITONE = 4;
// 100 Hz to 7.6 kHz.
const GRID_HZ = range(75 * POINTS_PER_SEMITONE).map(
  point => 100 * 2 ** (point / POINTS_PER_SEMITONE / 12),
);
const MEL_WEIGHTS = GRID_HZ.filter(frequencyHz => frequencyHz <= 5000).map(
  frequencyHz => frequencyHz / (frequencyHz + 700),
);
const RELATIVE_POWER_FLOOR = 1e-5;

/** Returns the harmonics' levels in dB, interpolated onto GRID_HZ. NaN below the fundamental. */
export const measureEnvelope = (spectrum, pitchHz) => {
  const powers = range(1, Math.ceil(ANALYSIS_RATE_HZ / 2 / pitchHz) + 2).map(
    harmonic =>
      getBandPower(
        spectrum,
        (harmonic - 0.5) * pitchHz,
        (harmonic + 0.5) * pitchHz,
      ),
  );
  const floor = max(powers) * RELATIVE_POWER_FLOOR;
  const levelsDb = powers.map(power => convertPowerToDb(power + floor));
  return GRID_HZ.map(frequencyHz => {
    const position = frequencyHz / pitchHz - 1;
    const index = Math.floor(position);
    return (
      levelsDb[index] +
      (position - index) * (levelsDb[index + 1] - levelsDb[index])
    );
  });
};

/** Returns the mel-weighted RMS distance from `wet` to `dry` moved by `semitones`, ignoring level. */
export const getEnvelopeErrorDb = (dry, wet, semitones) => {
  const shift = Math.round(semitones * POINTS_PER_SEMITONE);
  let weightSum = 0;
  let errorSum = 0;
  let squaredErrorSum = 0;
  MEL_WEIGHTS.forEach((weight, point) => {
    const errorDb = wet[point] - dry[point - shift];
    if (!Number.isNaN(errorDb)) {
      weightSum += weight;
      errorSum += weight * errorDb;
      squaredErrorSum += weight * errorDb ** 2;
    }
  });
  return Math.sqrt(
    Math.max(0, squaredErrorSum / weightSum - (errorSum / weightSum) ** 2),
  );
};
