import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import {
  createEngineChain,
  createMonitoringCore,
} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';
import {synthesizeSinger} from '../../dev/singer';
import {EFFECTS} from '../../src/domain/effects';
import {
  measureLevelChangeDb,
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
  measureRmsDb,
} from '../support/measurements';
import {renderAcrossChange} from '../support/renderAcrossChange';
import {renderChain} from '../support/renderChain';
import {
  SAMPLE_RATES_HZ,
  createImpulse,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {renderEffect} from './support/renderEffect';

const PITCH_EFFECT_TYPES = ['pitchFix', 'choir', 'morph'];
const AUDIBLE_DIFFERENCE = 0.003;
// Off the control grid.
const KNOB_MOVE_FRAME = 24050;
// Relative to the peak. A 220 Hz sine measures 0.0008, and a step of 1% measures 0.01.
const CLICK_THRESHOLD = 0.01;

// Settings under which every parameter of the effect is in use.
const ACTIVE_PARAMS = {
  pitchFix: {scale: 3},
  choir: {voices: 3, scale: 1},
  compressor: {threshold: -28},
  eq: {gain1: 6, gain2: -6, gain3: 6, gain4: -6, gain5: 6},
};

const phrase = sliceSeconds(synthesizeSinger(), 0, 3);
// Faded in, so that the echoes of its onset hold no click, and too quiet to reach the limiter.
const fadedSine = createSine({amplitude: 0.05}).map(
  (sample, frame) => sample * Math.min(frame / 4800, 1),
);

describe.each(EFFECTS)('$name', ({id: effectType, params: definitions}) => {
  const createSlot = params => ({
    effectType,
    params: {...ACTIVE_PARAMS[effectType], ...params},
  });
  const renderBothSides = async (input, params, options) => {
    const {left, right} = await renderChain(
      input,
      [createSlot(params)],
      options,
    );
    return concatSignals(left, right);
  };

  test.each(SAMPLE_RATES_HZ)(
    'keeps the level within 3 dB at its defaults at %i Hz',
    async sampleRateHz => {
      const output = await renderEffect(effectType, {}, phrase, {sampleRateHz});
      expect(Math.abs(measureLevelChangeDb(phrase, output))).toBeLessThan(3);
    },
  );

  test('keeps the sides of a stereo input apart', async () => {
    const stereoSlot = {
      effectType: effectType === 'chorus' ? 'double' : 'chorus',
      params: {mix: 100, width: 100},
    };
    const {left, right} = await renderChain(phrase, [stereoSlot, createSlot()]);
    const difference = left.map((sample, frame) => sample - right[frame]);
    expect(measureRmsDb(difference) - measureRmsDb(left)).toBeGreaterThan(-2);
  });

  test('is stable at any combination of extremes and any sample rate', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record(
          mapValues(definitions, ({min, max}) => fc.constantFrom(min, max)),
        ),
        fc.constantFrom(8000, ...SAMPLE_RATES_HZ, 192000),
        async (params, sampleRateHz) => {
          // Quiet enough that five stacked EQ boosts stay under the limiter.
          const input = createNoise({amplitude: 1e-6, seconds: 0.5});
          expect(
            measurePeak(await renderBothSides(input, params, {sampleRateHz})),
          ).toBeLessThan(0.1);
        },
      ),
      {seed: 1, numRuns: 20},
    ));

  test.each(['min', 'max'])(
    'does not depend on the block length with every knob at %s',
    async setting => {
      const params = mapValues(definitions, setting);
      const expected = await renderBothSides(phrase, params);
      const output = await renderBothSides(phrase, params, {blockFrames: 7});
      expect(measureMaxDifference(output, expected)).toBe(0);
    },
  );

  describe.each(Object.entries(definitions))('%s', (name, {min, max}) => {
    test('changes the sound', async () => {
      const atMin = await renderBothSides(phrase, {[name]: min});
      const atMax = await renderBothSides(phrase, {[name]: max});
      expect(measureMaxDifference(atMin, atMax)).toBeGreaterThan(
        AUDIBLE_DIFFERENCE,
      );
    });

    test.each([
      [min, max],
      [max, min],
    ])('jumps from %d to %d without a click', async (from, to) => {
      const core = await createMonitoringCore([createSlot({[name]: from})]);
      const output = await renderAcrossChange(
        core,
        fadedSine,
        KNOB_MOVE_FRAME,
        () =>
          core.audio.setChain(createEngineChain([createSlot({[name]: to})])),
      );
      for (const side of [output.left, output.right]) {
        const samples = sliceSeconds(side, 0.45);
        expect(
          measureMaxSecondDifference(samples) / measurePeak(samples),
        ).toBeLessThan(CLICK_THRESHOLD);
      }
    });
  });
});

test.each(EFFECTS.filter(({id}) => id !== 'eq'))(
  '$name changes the sound at its defaults',
  async ({id}) => {
    const {left} = await renderEffect(id, {}, phrase);
    expect(measureMaxDifference(left, phrase)).toBeGreaterThan(
      AUDIBLE_DIFFERENCE,
    );
  },
);

test.each(EFFECTS.filter(({id}) => !PITCH_EFFECT_TYPES.includes(id)))(
  '$name does not delay the dry signal',
  async ({id}) => {
    const silence = createSilence({seconds: 0.1});
    const input = concatSignals(
      silence,
      createImpulse({seconds: 0.1, amplitude: 0.25}),
    );
    const {left} = await renderEffect(id, ACTIVE_PARAMS[id], input);
    expect(left.findIndex(sample => sample > 0.025)).toBe(silence.length);
  },
);

test.each(EFFECTS.filter(({params}) => 'mix' in params))(
  '$name leaves the input unchanged at a mix of 0',
  async ({id}) => {
    const {left} = await renderEffect(id, {mix: 0}, phrase);
    expect(measureMaxDifference(left, phrase)).toBeLessThan(1e-6);
  },
);
