import fc from 'fast-check';
import {MAX_BLOCK_FRAMES} from '../../dev/addon';
import {
  createEngineChain,
  createMonitoringCore,
} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';
import {synthesizeSinger} from '../../dev/singer';
import {MICS, createCoveringChains, createEverySlot} from '../support/chains';
import {
  measureMaxDifference,
  measurePeak,
  measureRmsDb,
} from '../support/measurements';
import {pollEventsNamed} from '../support/pollEventsNamed';
import {renderChain} from '../support/renderChain';
import {
  SAMPLE_RATES_HZ,
  createNoise,
  createSilence,
  createSine,
} from '../support/signals';

const SEGMENT_FRAMES = 9001;

const createChainChange = (slots, options) => audio =>
  audio.setChain(createEngineChain(slots, options));

const CHANGES = [
  ...createCoveringChains('default').flatMap((slots, index) => [
    createChainChange(slots, {mic: MICS[index]}),
    createChainChange(createCoveringChains('max')[index], {
      mic: MICS[index + 1],
    }),
    createChainChange(
      slots.map((slot, slotIndex) => ({...slot, bypass: slotIndex < 2})),
    ),
  ]),
  audio => audio.setInput({channelIndex: 0, gainDb: 24}),
  audio => audio.setSoundCheck({state: 'recording'}),
  audio => audio.setSoundCheck({state: 'looping'}),
  audio => audio.setSoundCheck({state: 'off'}),
  audio => audio.setMonitor({isEnabled: false}),
];

const renderWithChanges = async (input, options) => {
  const core = await createMonitoringCore([], options);
  const outputs = [];
  for (const [index, applyChange] of CHANGES.entries()) {
    await applyChange(core.audio);
    const segment = input.subarray(
      index * SEGMENT_FRAMES,
      (index + 1) * SEGMENT_FRAMES,
    );
    const {left, right} = core.process(segment, options);
    outputs.push(left, right);
  }
  core.engine.dispose();
  return concatSignals(...outputs);
};

test.each(SAMPLE_RATES_HZ)(
  'the output is bit-identical at any block length at %i Hz',
  async sampleRateHz => {
    const input = synthesizeSinger({sampleRateHz});
    const expected = await renderWithChanges(input, {sampleRateHz});
    await fc.assert(
      fc.asyncProperty(
        fc.integer({min: 1, max: MAX_BLOCK_FRAMES}),
        async blockFrames => {
          const output = await renderWithChanges(input, {
            sampleRateHz,
            blockFrames,
          });
          expect(measureMaxDifference(output, expected)).toBe(0);
        },
      ),
      {
        seed: 1,
        numRuns: 16,
        endOnFailure: true,
        examples: [[1], [3], [63], [65], [235], [MAX_BLOCK_FRAMES]],
      },
    );
  },
);

describe.each([8000, 16000, 22050, 96000, 192000])('at %i Hz', sampleRateHz => {
  test.each(createEverySlot('default'))(
    '$effectType keeps a note within 12 dB',
    async slot => {
      const input = createSine({sampleRateHz});
      const {left} = await renderChain(input, [slot], {
        sampleRateHz,
        mic: MICS[0],
      });
      expect(Math.abs(measureRmsDb(left) - measureRmsDb(input))).toBeLessThan(
        12,
      );
    },
  );

  test.each(['min', 'max'].flatMap(createEverySlot))(
    '$effectType is stable at its extremes',
    async slot => {
      const input = concatSignals(
        createNoise({sampleRateHz, seconds: 0.3, amplitude: 1e-6}),
        createSilence({sampleRateHz, seconds: 0.3}),
      );
      const {left} = await renderChain(input, [slot], {sampleRateHz});
      expect(measurePeak(left)).toBeLessThan(0.1);
    },
  );
});

test('a stream at a new sample rate sounds like a new core with the same settings', async () => {
  const slots = createCoveringChains('default')[1];
  const input = createNoise();
  const core = await createMonitoringCore(slots, {mic: MICS[0]});
  core.process(input);
  core.engine.stopStream();
  core.engine.startStream(44100);

  const expected = await renderChain(input, slots, {
    mic: MICS[0],
    sampleRateHz: 44100,
  });
  expect(measureMaxDifference(core.process(input).left, expected.left)).toBe(0);
});

test('a stopped stream is silent', async () => {
  const core = await createMonitoringCore();
  core.engine.stopStream();
  expect(measurePeak(core.process(createSine()).left)).toBe(0);
});

test('an unsupported sample rate is reported', async () => {
  const core = await createMonitoringCore([], {sampleRateHz: 384000});
  expect(pollEventsNamed(core, 'error')).toMatchObject([
    {
      code: 'streamUnavailable',
      detail: 'sampleRateHz must be from 8000 to 192000, got 384000',
    },
  ]);
});
