import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import fc from 'fast-check';
import {selectTracks} from '../../../src/stores/slices/recorder/selectors';
import {ACTIONS} from './actions';
import {createSession} from './createSession';
import {expectFileForEveryRow, expectNoErrors} from './invariants';
import {killAndCheckRecovery, restartAndCheckData} from './restarts';

const LAUNCH_COUNT = 4;
const STEPS_PER_LAUNCH = 50;
const MAX_PICKS_PER_STEP = 16;
// With few turns of the event loop, the next action finds the last one half finished.
const TURN_COUNTS = [0, 1, 3, 10, 40, 40];
const FRAME_COUNTS = [0, 128, 3000, 12000, 40000];

const createPicker = seed => {
  const numRuns = LAUNCH_COUNT * STEPS_PER_LAUNCH * MAX_PICKS_PER_STEP;
  const numbers = fc.sample(fc.noBias(fc.nat()), {seed, numRuns});
  return items => items[numbers.pop() % items.length];
};

/** `seed` fixes the actions. How they interleave with the core's threads differs between runs. */
export const runRandomSession = async seed => {
  const pick = createPicker(seed);
  const session = await createSession();
  const projectIds = new Set();
  const actionNames = [];

  const runStep = async () => {
    const action = pick(ACTIONS);
    const track = pick(selectTracks(session.getState()));
    actionNames.push(action.name);
    session.startAction(() => action({...session, pick, track, projectIds}));
    for (let turnCount = pick(TURN_COUNTS); turnCount > 0; turnCount--) {
      await yieldToEventLoop();
    }
    await session.advanceAudio(pick(FRAME_COUNTS));
    expectNoErrors(session);
  };

  try {
    for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex++) {
      for (let stepIndex = 0; stepIndex < STEPS_PER_LAUNCH; stepIndex++) {
        await runStep();
      }
      const restart =
        launchIndex % 2 ? restartAndCheckData : killAndCheckRecovery;
      actionNames.push(restart.name);
      await restart(session);
      await expectFileForEveryRow(session);
    }
  } catch (error) {
    throw new Error(
      `${error.stack}\nLast actions: ${actionNames.slice(-12).join(', ')}`,
    );
  }
};
