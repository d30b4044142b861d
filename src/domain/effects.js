import effects from '../resource/effects';

export const EFFECTS = effects;

export const EFFECT_TYPES = effects.map(effect => effect.id);

export const getEffect = effectType =>
  effects.find(effect => effect.id === effectType);

export const getDefaultParams = effectType =>
  Object.fromEntries(
    Object.entries(getEffect(effectType).params).map(([name, definition]) => [
      name,
      definition.default,
    ]),
  );
