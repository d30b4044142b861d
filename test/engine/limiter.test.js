import {concatSignals} from '../../dev/samples';
import {MICS, createCoveringChains} from '../support/chains';
import {
  convertDbToGain,
  measureMaxDifference,
  measurePeak,
  measureRmsDb,
  measureToneDb,
} from '../support/measurements';
import {renderChain} from '../support/renderChain';
import {
  createNoise,
  createSignal,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals';

const EXTREME_INPUTS = {
  silence: createSilence(),
  'full-scale DC': createSilence().fill(1),
  clipping: createSine().map(Math.sign),
  'noise at +20 dBFS': createNoise({amplitude: 10}),
  'huge values': createNoise({amplitude: 3e38}),
  denormals: createNoise({amplitude: 1e-40}),
  'NaN and infinities': createSignal(
    (_, frame) => [NaN, 0.5, Infinity, -Infinity, -0.5][frame % 5],
  ),
};

test('a peak of -0.1 dBFS passes unchanged', async () => {
  const input = createSine({amplitude: convertDbToGain(-0.1)});
  expect(measureMaxDifference((await renderChain(input, [])).left, input)).toBe(
    0,
  );
});

test.each([65, 233, 1046])(
  'a held %i Hz note 12 dB too loud is turned down without distortion',
  async frequencyHz => {
    const {left} = await renderChain(
      createSine({frequencyHz, amplitude: 4}),
      [],
    );
    const held = sliceSeconds(left, 0.1);
    expect(measureToneDb(held, frequencyHz)).toBeCloseTo(-0.1, 1);
    expect(measureToneDb(held, 3 * frequencyHz)).toBeLessThan(-80);
  },
);

test('the gain returns to exactly 1 within 0.3 s of a 12 dB overload', async () => {
  const input = concatSignals(createSine({amplitude: 4}), createSine());
  const {left} = await renderChain(input, []);
  expect(
    measureMaxDifference(sliceSeconds(left, 1.3), sliceSeconds(input, 1.3)),
  ).toBe(0);
});

describe.each(Object.entries(EXTREME_INPUTS))(
  'with %s as input',
  (_, extremeInput) => {
    test('the output of every effect is finite and under 0 dBFS', async () => {
      for (const slots of [
        [],
        ...['min', 'default', 'max'].flatMap(createCoveringChains),
      ]) {
        const {left, right} = await renderChain(extremeInput, slots);
        expect(measurePeak(concatSignals(left, right))).toBeLessThan(1);
      }
    });

    test('every effect passes a voice afterwards', async () => {
      const input = concatSignals(extremeInput, createSine({seconds: 2}));
      for (const slots of createCoveringChains('default')) {
        const {left} = await renderChain(input, slots, {mic: MICS[0]});
        expect(measureRmsDb(sliceSeconds(left, 2.5))).toBeGreaterThan(-40);
      }
    });
  },
);
