import partition from 'lodash/partition';
import factoryPresets from '../resource/presets.json';
import {chainSchema, listEffectTypes} from './chain';
import {getEffect} from './effects';
import {areNamesEqual, nameSchema, normalizeSearchText} from './names';

export const FAVORITE_SLOTS = [1, 2, 3, 4];

const USER_CATEGORY = 'My presets';

/** A preset is {id, name, isFactory, category, chain}. The first one loads on first run. */
export const FACTORY_PRESETS = factoryPresets.map(
  ({id, name, category, description, ...chain}) => ({
    id,
    name,
    isFactory: true,
    category,
    description,
    chain: chainSchema.parse(chain),
  }),
);

export const PRESET_CATEGORIES = [
  USER_CATEGORY,
  ...new Set(FACTORY_PRESETS.map(preset => preset.category)),
];

export const createUserPreset = ({id, name, chain, updatedAt}) => ({
  id,
  name,
  isFactory: false,
  category: USER_CATEGORY,
  chain,
  updatedAt,
});

export const findPresetByName = (presets, name) =>
  presets.find(preset => areNamesEqual(preset.name, name));

export const presetNameSchema = nameSchema.refine(
  name => !findPresetByName(FACTORY_PRESETS, name),
  'A factory preset has this name. Choose another.',
);

export const listEffectNames = chain =>
  listEffectTypes(chain.slots).map(effectType => getEffect(effectType).name);

/** Normalizes each preset's text once, so that a keystroke only compares strings. */
export const createSearchIndex = presets =>
  presets.map(preset => ({
    preset,
    name: normalizeSearchText(preset.name),
    text: normalizeSearchText(
      [preset.name, preset.category, ...listEffectNames(preset.chain)].join(
        ' ',
      ),
    ),
  }));

/** Returns the presets that contain every word of `query`, with matches by name first. */
export const searchPresets = (searchIndex, {query, category}) => {
  const words = normalizeSearchText(query).split(/\s+/);
  const containsWords = text => words.every(word => text.includes(word));
  const matches = searchIndex.filter(
    ({preset, text}) =>
      (!category || preset.category === category) && containsWords(text),
  );
  return partition(matches, ({name}) => containsWords(name))
    .flat()
    .map(({preset}) => preset);
};
