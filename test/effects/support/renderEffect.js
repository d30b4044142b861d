import {
  DEFAULT_SAMPLE_RATE_HZ,
  createMonitoringCore,
} from '../../../dev/addon/offlineCore';
import {measureToneDb} from '../../support/measurements';
import {pollEventsNamed} from '../../support/pollEventsNamed';
import {renderChain} from '../../support/renderChain';
import {createSine, sliceSeconds} from '../../support/signals';
import {splitIntoWindows} from './analysis';

// The core publishes a reading every 256 frames.
export const METER_INTERVAL_SEC = 256 / DEFAULT_SAMPLE_RATE_HZ;

const SETTLING_SEC = 0.5;

export const renderEffect = (effectType, params, input, options) =>
  renderChain(input, [{effectType, params}], options);

/** Resolves to the effect's steady-state gain for a sine. `sineOptions` are createSine's. */
export const measureSineGainDb = async (effectType, params, sineOptions) => {
  const {frequencyHz, sampleRateHz = DEFAULT_SAMPLE_RATE_HZ} = sineOptions;
  const input = createSine(sineOptions);
  const {left} = await renderEffect(effectType, params, input, {sampleRateHz});
  const [inputDb, outputDb] = [input, left].map(samples =>
    measureToneDb(
      sliceSeconds(samples, SETTLING_SEC, Infinity, sampleRateHz),
      frequencyHz,
      sampleRateHz,
    ),
  );
  return outputDb - inputDb;
};

/** Resolves to the meter's `field` at the end of every METER_INTERVAL_SEC of `input`. */
export const recordMeter = async (effectType, params, input, field) => {
  const core = await createMonitoringCore([{effectType, params}]);
  const readings = splitIntoWindows(input, METER_INTERVAL_SEC).map(samples => {
    core.process(samples);
    return pollEventsNamed(core, 'level')[0].slotMeters[0][field];
  });
  core.engine.dispose();
  return readings;
};
