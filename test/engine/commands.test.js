import {
  createEngineChain,
  createMonitoringCore,
  createOfflineCore,
} from '../../dev/addon/offlineCore';
import {CORE_COMMANDS} from '../../src/services/audio';
import {encodeChain} from '../../src/services/audio/messages/chainEncoding';
import {MICS, createCoveringChains} from '../support/chains';
import {
  measureMaxDifference,
  measurePeak,
  measureToneDb,
} from '../support/measurements';
import {renderChain} from '../support/renderChain';
import {createSine, sliceSeconds} from '../support/signals';

const chain = createEngineChain(createCoveringChains('default')[1], {
  mic: MICS[0],
});
const {numbers, strings} = encodeChain(chain);

describe('a malformed command', () => {
  const getErrorCodes = messages => {
    const {engine} = createOfflineCore();
    return new Set(
      messages.map(
        message => engine.sendCommand('setChain', ...message).strings[0],
      ),
    );
  };

  test('is rejected if its name is unknown', () => {
    expect(
      createOfflineCore().engine.sendCommand('explode', [], []),
    ).toMatchObject({
      name: 'error',
      strings: ['unknownCommand', 'Unknown command "explode"'],
    });
  });

  test('is rejected wherever it is truncated', () => {
    const messages = [
      ...numbers.map((_, length) => [numbers.slice(0, length), strings]),
      ...strings.map((_, length) => [numbers, strings.slice(0, length)]),
    ];
    expect(getErrorCodes(messages)).toEqual(new Set(['invalidCommand']));
  });

  test.each([NaN, Infinity, -1e300])(
    'is rejected if any number is %d',
    value => {
      const messages = numbers.map((_, index) => [
        numbers.with(index, value),
        strings,
      ]);
      expect(getErrorCodes(messages)).toEqual(new Set(['invalidCommand']));
    },
  );

  test.each([
    [
      'setInput',
      {channelIndex: 0, gainDb: 90},
      'gainDb must be from -40 to 40, got 90',
    ],
    [
      'setInput',
      {channelIndex: 0.5, gainDb: 0},
      'channelIndex must be an integer, got 0.5',
    ],
    ['setSoundCheck', {state: 'paused'}, 'unknown state "paused"'],
    ['setMicModel', {mic: {color: 1}}, 'micModel has no parameter "color"'],
    [
      'setChain',
      {...chain, slots: [{effectType: 'fuzz'}]},
      'unknown effect type "fuzz"',
    ],
    ['setChain', {...chain, slots: [...chain.slots, null]}, 'expected only'],
  ])('names its fault: %s %#', async (name, options, detail) => {
    await expect(
      createOfflineCore().audio[name](options),
    ).rejects.toMatchObject({
      code: 'invalidCommand',
      message: expect.stringContaining(`${name}: ${detail}`),
    });
  });

  test('leaves the sound unchanged', async () => {
    const core = await createMonitoringCore();
    const input = createSine();
    core.engine.sendCommand('setChain', numbers.slice(0, -1), strings);
    expect(measureMaxDifference(core.process(input).left, input)).toBe(0);
  });
});

test('the core implements every command of the message tables', () => {
  const {engine} = createOfflineCore();
  const unknownNames = Object.keys(CORE_COMMANDS).filter(
    name => engine.sendCommand(name, [], []).strings[0] === 'unknownCommand',
  );
  expect(unknownNames).toEqual([]);
});

test.each([
  ['a stalled stream', () => {}],
  ['no stream', engine => engine.stopStream()],
])('the last of 20,000 commands applies after %s', async (_, prepareEngine) => {
  const core = await createMonitoringCore();
  prepareEngine(core.engine);
  for (let index = 0; index < 20000; index++) {
    await core.audio.setSoundCheck({state: 'off'});
  }
  await core.audio.setSoundCheck({state: 'recording'});
  core.engine.startStream(48000);
  expect(measurePeak(core.process(createSine()).left)).toBe(0);
});

describe('getFrequencyResponse', () => {
  test('matches the rendered gain', async () => {
    const slots = [{effectType: 'eq', params: {gain2: -5, gain3: 7}}];
    const frequencyHz = 1000;
    const input = createSine({frequencyHz});
    const {left} = await renderChain(input, slots);
    const [gainDb] = await createOfflineCore().audio.getFrequencyResponse({
      slot: createEngineChain(slots).slots[0],
      frequenciesHz: [frequencyHz],
    });
    expect(gainDb).toBeGreaterThan(1);
    expect(
      measureToneDb(sliceSeconds(left, 0.5), frequencyHz) -
        measureToneDb(input, frequencyHz),
    ).toBeCloseTo(gainDb, 1);
  });

  test('is flat for an empty slot', async () => {
    const {audio} = createOfflineCore();
    expect(
      await audio.getFrequencyResponse({slot: null, frequenciesHz: [50, 5000]}),
    ).toEqual([0, 0]);
  });
});
