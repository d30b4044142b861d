import {DEFAULT_SAMPLE_RATE_HZ} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';

const {PI, abs, cos, hypot, log10, max, sin, sqrt} = Math;

export const convertGainToDb = gain => 20 * log10(gain);

export const convertDbToGain = levelDb => 10 ** (levelDb / 20);

/** Returns NaN if any sample is NaN, so an upper bound on the peak also checks finiteness. */
export const measurePeak = samples =>
  samples.reduce((peak, sample) => max(peak, abs(sample)), 0);

export const measurePeakDb = samples => convertGainToDb(measurePeak(samples));

export const measureRmsDb = samples =>
  convertGainToDb(
    sqrt(
      samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
    ),
  );

/** Returns the mean power of the two output channels relative to mono `input`. */
export const measureLevelChangeDb = (input, {left, right}) =>
  measureRmsDb(concatSignals(left, right)) - measureRmsDb(input);

/** Returns the peak level of the component at `frequencyHz`, under a Hann window. */
export const measureToneDb = (
  samples,
  frequencyHz,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
) => {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, frame) => {
    const windowed = sample * (1 - cos((2 * PI * frame) / samples.length));
    const phase = (2 * PI * frequencyHz * frame) / sampleRateHz;
    real += windowed * cos(phase);
    imaginary += windowed * sin(phase);
  });
  return convertGainToDb((2 * hypot(real, imaginary)) / samples.length);
};

/** Returns 0 for identical signals, and NaN if their lengths differ. */
export const measureMaxDifference = (first, second) =>
  first.length === second.length
    ? measurePeak(first.map((sample, frame) => sample - second[frame]))
    : NaN;

/**
 * Detects clicks. A step of size s measures s, whereas a sine measures only
 * amplitude * (2π * frequencyHz / sampleRateHz)², which is 0.0002 for createSine's defaults.
 */
export const measureMaxSecondDifference = samples =>
  measurePeak(
    samples
      .subarray(2)
      .map((sample, frame) => sample - 2 * samples[frame + 1] + samples[frame]),
  );
