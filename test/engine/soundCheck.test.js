import {ROUTE_LOSS_REASONS} from '../../dev/addon';
import {
  createEngineChain,
  createMonitoringCore,
  createOfflineCore,
} from '../../dev/addon/offlineCore';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
  measureToneDb,
} from '../support/measurements';
import {pollEventsNamed} from '../support/pollEventsNamed';
import {createSine, sliceSeconds} from '../support/signals';

const PHRASE_HZ = 220;
const MICROPHONE_HZ = 700;
const microphone = createSine({frequencyHz: MICROPHONE_HZ, seconds: 2});

const pollStates = core =>
  pollEventsNamed(core, 'soundCheckChanged').map(event => event.state);

// The monitor is off, and the phrase ends in mid-cycle.
const createLoopingCore = async ({seconds = 0.5013} = {}) => {
  const core = createOfflineCore();
  await core.audio.setSoundCheck({state: 'recording'});
  core.process(createSine({frequencyHz: PHRASE_HZ, seconds}));
  await core.audio.setSoundCheck({state: 'looping'});
  return core;
};

describe('recording', () => {
  test('silences the monitor', async () => {
    const core = await createMonitoringCore();
    await core.audio.setSoundCheck({state: 'recording'});
    expect(measurePeak(core.process(microphone).left)).toBe(0);
  });

  test('turns to looping after 8 s', async () => {
    const core = createOfflineCore();
    await core.audio.setSoundCheck({state: 'recording'});
    const states = [7.9, 0.2].map(seconds => {
      core.process(createSine({seconds}));
      return pollStates(core);
    });
    expect(states).toEqual([['recording'], ['looping']]);
  });
});

describe('the loop', () => {
  test('plays in place of the microphone while the monitor is off', async () => {
    const {left} = (await createLoopingCore()).process(microphone);
    const secondLap = sliceSeconds(left, 0.55, 0.9);
    expect(measureToneDb(secondLap, PHRASE_HZ)).toBeCloseTo(-12, 0);
    expect(measureToneDb(secondLap, MICROPHONE_HZ)).toBeLessThan(-100);
  });

  test('has no click at its seam', async () => {
    const {left} = (await createLoopingCore()).process(microphone);
    expect(measureMaxSecondDifference(sliceSeconds(left, 0.1))).toBeLessThan(
      0.001,
    );
  });

  test('goes through the live chain', async () => {
    const core = await createLoopingCore();
    await core.audio.setChain(createEngineChain([{effectType: 'chorus'}]));
    const {left, right} = core.process(microphone);
    expect(measureMaxDifference(left, right)).toBeGreaterThan(0.01);
  });

  test('can be one frame long', async () => {
    const core = await createLoopingCore({seconds: 1 / 48000});
    core.process(microphone);
    expect(pollStates(core)).toEqual(['looping']);
  });

  test('does not start with nothing recorded', async () => {
    const core = await createLoopingCore({seconds: 0});
    core.process(microphone);
    expect(pollStates(core)).toEqual(['off']);
  });

  test('gives way to the microphone when it is turned off', async () => {
    const core = await createLoopingCore();
    core.process(microphone);
    await core.audio.setMonitor({isEnabled: true});
    await core.audio.setSoundCheck({state: 'off'});
    const {left} = core.process(microphone);
    expect(
      measureMaxDifference(
        sliceSeconds(left, 0.01),
        sliceSeconds(microphone, 0.01),
      ),
    ).toBe(0);
  });

  test.each([
    [
      'a route loss',
      engine => engine.handleRouteLoss(ROUTE_LOSS_REASONS.deviceRemoved),
    ],
    ['a new sample rate', engine => engine.startStream(16000)],
  ])('ends on %s', async (_, interruptEngine) => {
    const core = await createLoopingCore();
    core.process(microphone);
    interruptEngine(core.engine);
    expect(measurePeak(core.process(microphone).left)).toBe(0);
    expect(pollStates(core)).toEqual(['off']);
  });
});
