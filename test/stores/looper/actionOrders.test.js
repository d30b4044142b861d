import fc from 'fast-check';
import {selectBackgroundMode} from '../../../src/stores/slices/audio/selectors';
import * as looperThunks from '../../../src/stores/slices/looper/thunks';
import {
  stopTools,
  toggleMetronome,
} from '../../../src/stores/slices/tools/thunks';
import {launchLooper, launchUnlockedLooper} from '../../support/launchLooper';
import {measureMaxDifference} from '../../support/measurements';
import {createNoise} from '../../support/signals';

const ACTIONS = {...looperThunks, toggleMetronome};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    fc.constant('advanceLane'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  laneIndex: fc.nat(2),
  seconds: fc.constantFrom(0, 0.002, 0.3, 1.9),
});

const playLoop = async ({dispatch, processSilence}) => {
  await dispatch(looperThunks.toggleLooperPlayback());
  const output = await processSilence(4);
  await dispatch(looperThunks.stopLooper());
  await processSilence(0.1);
  return output;
};

test('after any order of presses, the looper comes to rest, and sounds the same after a restart', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 8}), async steps => {
      const app = await launchUnlockedLooper();
      for (const [seed, {actionName, laneIndex, seconds}] of steps.entries()) {
        await app.dispatch(ACTIONS[actionName](laneIndex));
        await app.processInput(createNoise({seed, seconds, amplitude: 0.02}));
      }
      app.dispatch(stopTools());
      await app.dispatch(looperThunks.stopLooper());
      await app.processSilence(3);
      await app.waitForStorage();
      const outputBefore = await playLoop(app);

      expect(app.notices.filter(({kind}) => kind === 'error')).toEqual([]);
      expect(selectBackgroundMode(app.getState())).toBe('none');
      const restartedApp = await launchLooper(app.phone);
      await restartedApp.waitForStorage();
      expect(
        measureMaxDifference(await playLoop(restartedApp), outputBefore),
      ).toBeLessThan(1e-6);
      await app.phone.uninstall();
    }),
    {seed: 1, numRuns: 20, endOnFailure: true},
  ));
