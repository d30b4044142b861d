import max from 'lodash/max';
import mean from 'lodash/mean';
import range from 'lodash/range';
import unzip from 'lodash/unzip';
import {
  ANALYSIS_RATE_HZ,
  createSpectrumAnalyzer,
  getBandPower,
} from './spectrum';

const STEP_MS = 2;
const STEP_FRAMES = (ANALYSIS_RATE_HZ * STEP_MS) / 1000;
const LAG_STEPS = range(-50 / STEP_MS, 400 / STEP_MS);
const LOUDNESS_EXPONENT = 0.2;
// Wide enough that a change of pitch moves little energy between them.
const BANDS_HZ = [
  [50, 8000],
  [50, 1200],
  [1200, 2600],
  [2600, 5000],
  [5000, 8000],
];

const getSpectrum = createSpectrumAnalyzer(512);

const correlateAtLag = (first, second, lag) => {
  const endIndex = Math.min(first.length, second.length - lag);
  let total = 0;
  for (let index = Math.max(0, -lag); index < endIndex; index++) {
    total += first[index] * second[index + lag];
  }
  return total;
};

/** Returns the rise and fall of each band's loudness over time, scaled to unit energy. */
export const measureBandSlopes = samples => {
  const loudnessByStep = range(0, samples.length, STEP_FRAMES).map(frame => {
    const spectrum = getSpectrum(samples, frame);
    return BANDS_HZ.map(
      band => getBandPower(spectrum, ...band) ** LOUDNESS_EXPONENT,
    );
  });
  return unzip(loudnessByStep).map(loudness => {
    const slopes = Float64Array.from(
      loudness,
      (_, step) => loudness[step + 2] - loudness[step - 2] || 0,
    );
    const norm = Math.sqrt(correlateAtLag(slopes, slopes, 0)) || 1;
    return slopes.map(slope => slope / norm);
  });
};

/** Returns the lag at which two results of measureBandSlopes correlate best. */
export const measureDelayMs = (drySlopes, wetSlopes) => {
  const correlations = LAG_STEPS.map(lag =>
    mean(
      drySlopes.map((slopes, band) =>
        correlateAtLag(slopes, wetSlopes[band], lag),
      ),
    ),
  );
  const index = correlations.indexOf(max(correlations));
  const [before, peak, after] = [-1, 0, 1].map(
    offset => correlations[index + offset],
  );
  const fraction = (before - after) / (2 * (before - 2 * peak + after)) || 0;
  return (LAG_STEPS[index] + fraction) * STEP_MS;
};
