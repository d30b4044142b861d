import {
  createMonitoringCore,
  createOfflineCore,
} from '../../dev/addon/offlineCore';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
  measureRmsDb,
} from '../support/measurements';
import {pollEventsNamed} from '../support/pollEventsNamed';
import {renderAcrossChange} from '../support/renderAcrossChange';
import {
  countFrames,
  createNoise,
  createSilence,
  createSine,
} from '../support/signals';

const channels = [createSine(), createSine({frequencyHz: 170})];

const processWithoutInput = (core, seconds) => {
  const output = new Float32Array(2 * countFrames(seconds)).fill(1);
  core.engine.process(null, 0, output);
  return output;
};

describe('setInput', () => {
  test.each([
    {channelIndex: 1, expectedIndex: 1},
    {channelIndex: 5, expectedIndex: 0},
  ])(
    'channelIndex $channelIndex of two reads channel $expectedIndex',
    async ({channelIndex, expectedIndex}) => {
      const core = await createMonitoringCore();
      await core.audio.setInput({channelIndex, gainDb: 0});
      expect(
        measureMaxDifference(
          core.process(channels).right,
          channels[expectedIndex],
        ),
      ).toBe(0);
    },
  );

  test('reads a device with more channels than the core keeps', async () => {
    const manyChannels = Array.from({length: 40}, (_, seed) =>
      createNoise({seed, seconds: 0.02}),
    );
    const core = await createMonitoringCore();
    await core.audio.setInput({channelIndex: 31, gainDb: 0});
    expect(
      measureMaxDifference(core.process(manyChannels).left, manyChannels[31]),
    ).toBe(0);
  });

  test('applies the gain', async () => {
    const core = await createMonitoringCore();
    await core.audio.setInput({channelIndex: 0, gainDb: 9});
    expect(
      measureRmsDb(core.process(channels).left) - measureRmsDb(channels[0]),
    ).toBeCloseTo(9, 3);
  });

  test.each([
    {channelIndex: 1, gainDb: 0},
    {channelIndex: 0, gainDb: -20},
  ])('changes to %j without a click', async options => {
    const core = await createMonitoringCore();
    const {left} = await renderAcrossChange(core, channels, 10090, () =>
      core.audio.setInput(options),
    );
    expect(measureMaxSecondDifference(left)).toBeLessThan(0.0005);
  });
});

test('a stream without input overwrites its output with silence', async () => {
  expect(
    measurePeak(processWithoutInput(await createMonitoringCore(), 0.1)),
  ).toBe(0);
});

describe('inputSilenceChanged', () => {
  const pollSilence = core =>
    pollEventsNamed(core, 'inputSilenceChanged').map(event => event.isSilent);

  test('is sent once, after 3 s of zeros', () => {
    const core = createOfflineCore();
    const results = [2.95, 0.1, 4].map(seconds => {
      core.process(createSilence({seconds}));
      return pollSilence(core);
    });
    expect(results).toEqual([[], [true], []]);
  });

  test('is sent when the signal returns', () => {
    const core = createOfflineCore();
    core.process(createSilence({seconds: 4}));
    core.pollEvents();
    core.process(createSine({seconds: 0.01}));
    expect(pollSilence(core)).toEqual([false]);
  });

  test('is not sent while any channel has a noise floor', () => {
    const core = createOfflineCore();
    core.process([
      createSilence({seconds: 4}),
      createNoise({seconds: 4, amplitude: 1e-7}),
    ]);
    expect(pollSilence(core)).toEqual([]);
  });

  test('is not sent for a stream without input', () => {
    const core = createOfflineCore();
    processWithoutInput(core, 4);
    expect(pollSilence(core)).toEqual([]);
  });
});
