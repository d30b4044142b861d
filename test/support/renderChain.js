import {createMonitoringCore} from '../../dev/addon/offlineCore';

/**
 * Streams `input` through the live path of a new core and resolves to {left, right}. `slots` are up
 * to four of {effectType, params, bypass}. Options: sampleRateHz, blockFrames, mic, bpm.
 */
export const renderChain = async (input, slots, options) => {
  const core = await createMonitoringCore(slots, options);
  const output = core.process(input, options);
  core.engine.dispose();
  return output;
};
