import fc from 'fast-check';
import {applyChainEdit, chainSchema} from '../../src/domain/chain';
import {EFFECT_TYPES, getDefaultParams} from '../../src/domain/effects';
import {resolveEngineChain} from '../../src/domain/engineChain';

const FULL_ACCESS = {unlockedEffectTypes: EFFECT_TYPES, hasMicModeling: true};

const resolveFirstSlot = slot =>
  resolveEngineChain(chainSchema.parse({slots: [slot]}), {
    bpm: 100,
    access: FULL_ACCESS,
  }).slots[0];

test('any sequence of edits leaves a valid chain', () => {
  const slotIndex = fc.integer({min: 0, max: 3});
  const edit = fc.record({
    type: fc.constantFrom('setEffect', 'moveSlot', 'toggleBypass'),
    index: slotIndex,
    toIndex: slotIndex,
    effectType: fc.constantFrom(null, ...EFFECT_TYPES),
  });
  fc.assert(
    fc.property(fc.array(edit, {maxLength: 40, size: 'max'}), edits => {
      const chain = edits.reduce(
        applyChainEdit,
        chainSchema.parse({slots: []}),
      );
      expect(chainSchema.parse(chain)).toEqual(chain);
    }),
    {seed: 1},
  );
});

test.each([
  [['reverb', 'reverb'], /only once/],
  [EFFECT_TYPES.slice(0, 5), /at most 4/],
])('the chain %j is invalid', (effectTypes, expectedMessage) => {
  const slots = effectTypes.map(effectType => ({effectType}));
  expect(() => chainSchema.parse({slots})).toThrow(expectedMessage);
});

test('resetParams restores the defaults', () => {
  const chain = chainSchema.parse({
    slots: [{effectType: 'delay', params: {mix: 99}}],
  });
  expect(
    applyChainEdit(chain, {type: 'resetParams', index: 0}).slots[0].params,
  ).toEqual(getDefaultParams('delay'));
});

test('a synced delay takes its time from the tempo', () => {
  const dottedEighth = 2;
  expect(
    resolveFirstSlot({effectType: 'delay', params: {sync: dottedEighth}}).params
      .time,
  ).toBe(450);
});

test('A minor resolves to the white keys', () => {
  expect(
    resolveFirstSlot({effectType: 'pitchFix', params: {key: 9, scale: 2}})
      .params.noteMask,
  ).toBe(0b101010110101);
});

test('a locked effect and a locked mic are left out of the engine chain', () => {
  const chain = chainSchema.parse({
    slots: [{effectType: 'choir'}],
    micModelId: 'amberTube',
  });
  const access = {unlockedEffectTypes: ['reverb'], hasMicModeling: false};
  expect(resolveEngineChain(chain, {bpm: 120, access})).toEqual({
    slots: [null, null, null, null],
    mic: null,
  });
});
