import mapValues from 'lodash/mapValues';
import effects from '../resource/effects';

export const EFFECTS = effects;

export const EFFECT_TYPES = effects.map(effect => effect.id);

export const getEffect = effectType =>
  effects.find(effect => effect.id === effectType);

export const getDefaultParams = effectType =>
  mapValues(getEffect(effectType).params, definition => definition.default);
