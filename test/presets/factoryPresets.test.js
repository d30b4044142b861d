import uniqBy from 'lodash/uniqBy';
import {synthesizeSinger} from '../../dev/singer';
import {listEffectTypes} from '../../src/domain/chain';
import {EFFECT_TYPES, getEffect} from '../../src/domain/effects';
import {hasKeyParams} from '../../src/domain/engineChain';
import {getMicModel, resolveEngineMic} from '../../src/domain/mics';
import {CHROMATIC_SCALE_INDEX} from '../../src/domain/music';
import {nameSchema} from '../../src/domain/names';
import {FACTORY_PRESETS} from '../../src/domain/presets';
import presetEntries from '../../src/resource/presets.json';
import {measureLevelChangeDb} from '../support/measurements';
import {renderChain} from '../support/renderChain';

const PRESET_COUNT = 55;

const isFree = ({chain}) =>
  chain.micModelId === null &&
  listEffectTypes(chain.slots).every(
    effectType => getEffect(effectType).isFree,
  );

const dependsOnKey = ({chain}) =>
  chain.slots.some(
    slot => hasKeyParams(slot) && slot.params.scale !== CHROMATIC_SCALE_INDEX,
  );

test(`there are ${PRESET_COUNT} presets`, () => {
  expect(FACTORY_PRESETS).toHaveLength(PRESET_COUNT);
});

test.each(['id', 'name', 'description', 'chain'])(
  'no two presets have the same %s',
  field => {
    expect(
      uniqBy(FACTORY_PRESETS, preset => JSON.stringify(preset[field])),
    ).toEqual(FACTORY_PRESETS);
  },
);

test('every name is a valid preset name', () => {
  const names = FACTORY_PRESETS.map(preset => preset.name);
  expect(names.map(name => nameSchema.parse(name))).toEqual(names);
});

test('every mic model that a preset names exists', () => {
  expect(
    presetEntries.filter(
      ({micModelId}) => micModelId !== null && !getMicModel(micModelId),
    ),
  ).toEqual([]);
});

test('every effect appears in a preset', () => {
  const effectTypes = FACTORY_PRESETS.flatMap(({chain}) =>
    listEffectTypes(chain.slots),
  );
  expect(new Set(effectTypes)).toEqual(new Set(EFFECT_TYPES));
});

test('at least 20 presets need no unlock', () => {
  expect(FACTORY_PRESETS.filter(isFree).length).toBeGreaterThanOrEqual(20);
});

test('the first-run preset needs no unlock', () => {
  expect(isFree(FACTORY_PRESETS[0])).toBe(true);
});

test('the first-run preset works in any key', () => {
  expect(dependsOnKey(FACTORY_PRESETS[0])).toBe(false);
});

test.each(FACTORY_PRESETS.filter(dependsOnKey))(
  '$name asks the singer to set a key',
  ({description}) => {
    expect(description).toContain('Set your key.');
  },
);

describe.each(['bass', 'alto'])('on the %s voice', voiceType => {
  const phrase = synthesizeSinger({voiceType});

  test.each(FACTORY_PRESETS)(
    '$name is within 3 dB of the dry level',
    async ({chain}) => {
      const output = await renderChain(phrase, chain.slots, {
        mic: resolveEngineMic(chain),
      });
      expect(Math.abs(measureLevelChangeDb(phrase, output))).toBeLessThan(3);
    },
  );
});
