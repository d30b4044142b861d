import {createPresetScenario, liveScenario} from './live';
import {looperScenario, toolsScenario} from './looper';
import {recorderScenario} from './recorder';

/** Between them these send every command. The audit and the sanitizers run them all. */
export const SCENARIOS = {
  live: liveScenario,
  'rapid preset changes': createPresetScenario(100, 3),
  recorder: recorderScenario,
  looper: looperScenario,
  tools: toolsScenario,
};
