import {
  createEngineChain,
  createMonitoringCore,
} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';
import {EFFECT_TYPES} from '../../src/domain/effects';
import {MICS} from '../support/chains';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
  measurePeakDb,
  measureRmsDb,
} from '../support/measurements';
import {renderAcrossChange} from '../support/renderAcrossChange';
import {renderChain} from '../support/renderChain';
import {
  countFrames,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals';

// Near a peak of the sine, and off the control grid.
const CHANGE_FRAME = 24050;
// Ten times the sine's own second difference, and 40 dB below that of an abrupt switch.
const CLICK_THRESHOLD = 0.002;
const ENDLESS_DELAY = {effectType: 'delay', params: {feedback: 100, mix: 50}};

const sine = createSine();

const setSlots = (core, slots, options) =>
  core.audio.setChain(createEngineChain(slots, options));

const renderSwitch = async (
  input,
  changeFrame,
  fromSlots,
  toSlots,
  options,
) => {
  const core = await createMonitoringCore(fromSlots);
  return renderAcrossChange(core, input, changeFrame, () =>
    setSlots(core, toSlots, options),
  );
};

// The window leaves out the echoes of the sine's own onset.
const measureClick = ({left, right}) =>
  Math.max(
    ...[left, right].map(side =>
      measureMaxSecondDifference(sliceSeconds(side, 0.45, 0.65)),
    ),
  );

describe.each(EFFECT_TYPES)('%s', effectType => {
  const slot = {effectType, params: effectType === 'eq' ? {gain2: 6} : {}};
  const bypassedSlot = {...slot, bypass: true};

  test.each([
    ['added', [], [slot], {}],
    ['removed', [slot], [], {}],
    ['bypassed', [slot], [bypassedSlot], {}],
    ['enabled', [bypassedSlot], [slot], {}],
    ['loaded from another preset', [slot], [slot], {chainId: 'other'}],
  ])('is %s without a click', async (_, fromSlots, toSlots, options) => {
    const output = await renderSwitch(
      sine,
      CHANGE_FRAME,
      fromSlots,
      toSlots,
      options,
    );
    expect(measureClick(output)).toBeLessThan(CLICK_THRESHOLD);
  });

  test.each([true, false])(
    'does not click when a stereo effect before it goes to bypass %s',
    async bypass => {
      const stereoType = effectType === 'chorus' ? 'double' : 'chorus';
      const output = await renderSwitch(
        sine,
        CHANGE_FRAME,
        [{effectType: stereoType, bypass: !bypass}, slot],
        [{effectType: stereoType, bypass}, slot],
      );
      expect(measureClick(output)).toBeLessThan(CLICK_THRESHOLD);
    },
  );
});

describe('setMicModel', () => {
  test.each([
    ['adds', null, MICS[0]],
    ['removes', MICS[0], null],
    ['replaces', MICS[0], MICS.at(-1)],
  ])('%s a model without a click', async (_, fromMic, mic) => {
    const core = await createMonitoringCore([], {mic: fromMic});
    const output = await renderAcrossChange(core, sine, CHANGE_FRAME, () =>
      core.audio.setMicModel({mic}),
    );
    expect(measureClick(output)).toBeLessThan(CLICK_THRESHOLD);
  });

  test('keeps the slots', async () => {
    const core = await createMonitoringCore([ENDLESS_DELAY]);
    await core.audio.setMicModel({mic: MICS[0]});
    const expected = await renderChain(sine, [ENDLESS_DELAY], {mic: MICS[0]});
    expect(measureMaxDifference(core.process(sine).left, expected.left)).toBe(
      0,
    );
  });
});

describe.each([
  ['bypassed', slot => [{...slot, bypass: true}]],
  ['removed', () => []],
])('an effect that is %s', (_, getSlotsWithout) => {
  const renderTail = (slot, seconds) =>
    renderSwitch(
      concatSignals(sine, createSilence({seconds})),
      sine.length,
      [slot],
      getSlotsWithout(slot),
    );

  test.each(['reverb', 'delay'])(
    'rings out as %s does when it stays',
    async effectType => {
      const {left} = await renderTail({effectType}, 5);
      const expected = await renderChain(
        concatSignals(sine, createSilence({seconds: 5})),
        [{effectType}],
      );
      expect(measurePeak(sliceSeconds(left, 1.1))).toBeGreaterThan(0.005);
      expect(measureMaxDifference(left, expected.left)).toBeLessThan(0.0001);
    },
  );

  test('ends within 11 s at full feedback', async () => {
    const {left} = await renderTail(ENDLESS_DELAY, 12);
    expect(measureRmsDb(sliceSeconds(left, 4, 5))).toBeGreaterThan(-50);
    expect(measurePeak(sliceSeconds(left, 12))).toBe(0);
  });

  test('holds no stale audio when it returns', async () => {
    const core = await createMonitoringCore([ENDLESS_DELAY]);
    core.process(sine);
    await setSlots(core, getSlotsWithout(ENDLESS_DELAY));
    core.process(createSilence({seconds: 11}));
    await setSlots(core, [ENDLESS_DELAY]);
    expect(measurePeak(core.process(createSilence({seconds: 2})).left)).toBe(0);
  });

  test('leaves the input untouched once it has rung out', async () => {
    const slot = {effectType: 'chorus'};
    const {right} = await renderSwitch(
      sine,
      countFrames(0.2),
      [slot],
      getSlotsWithout(slot),
    );
    expect(
      measureMaxDifference(sliceSeconds(right, 0.7), sliceSeconds(sine, 0.7)),
    ).toBe(0);
  });
});

test('a new chain changes the output within two 64-frame blocks', async () => {
  const input = createNoise().subarray(0, CHANGE_FRAME + 128);
  const {left} = await renderSwitch(
    input,
    CHANGE_FRAME,
    [],
    [{effectType: 'delay', params: {mix: 100}}],
  );
  expect(measureMaxDifference(left, input)).toBeGreaterThan(0.002);
});

test('two compressed chains keep their level while they crossfade', async () => {
  const slots = [
    {
      effectType: 'compressor',
      params: {threshold: -40, ratio: 10, attack: 30, makeup: 20},
    },
  ];
  const {left} = await renderSwitch(sine, CHANGE_FRAME, slots, slots, {
    chainId: 'other',
  });
  expect(
    measurePeakDb(sliceSeconds(left, 0.5)) -
      measurePeakDb(sliceSeconds(left, 0.3, 0.5)),
  ).toBeLessThan(1);
});

test('sending the same chain again changes nothing', async () => {
  const slots = [{effectType: 'chorus'}, {effectType: 'reverb'}];
  const {left} = await renderSwitch(sine, CHANGE_FRAME, slots, slots);
  expect(
    measureMaxDifference(left, (await renderChain(sine, slots)).left),
  ).toBe(0);
});

test('a parameter change reaches the running effect and its tail', async () => {
  const input = concatSignals(sine, createSilence());
  const mutedDelay = {...ENDLESS_DELAY, params: {feedback: 100, mix: 0}};
  const {left} = await renderSwitch(
    input,
    sine.length,
    [ENDLESS_DELAY],
    [mutedDelay],
  );
  expect(measurePeak(sliceSeconds(left, 1.5))).toBeLessThan(0.0001);
});

describe('with a new chain in every block', () => {
  const BLOCK_FRAMES = 64;

  const renderRapidChanges = async core => {
    const outputs = [];
    for (let frame = 0; frame < sine.length; frame += BLOCK_FRAMES) {
      await setSlots(core, [{effectType: 'reverb'}, ENDLESS_DELAY], {
        chainId: String(frame),
      });
      outputs.push(
        core.process(sine.subarray(frame, frame + BLOCK_FRAMES)).left,
      );
    }
    return concatSignals(...outputs);
  };

  test('the voice does not click', async () => {
    const output = await renderRapidChanges(await createMonitoringCore());
    expect(measureMaxSecondDifference(output)).toBeLessThan(CLICK_THRESHOLD);
  });

  test('the voice does not drop out', async () => {
    const output = await renderRapidChanges(await createMonitoringCore());
    expect(measureRmsDb(output)).toBeGreaterThan(measureRmsDb(sine) - 6);
  });

  test('the last chain wins', async () => {
    const core = await createMonitoringCore();
    await renderRapidChanges(core);
    await setSlots(core, []);
    core.process(createSilence({seconds: 11}));
    expect(measureMaxDifference(core.process(sine).left, sine)).toBe(0);
  });
});
