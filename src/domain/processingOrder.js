import sortBy from 'lodash/sortBy';

// These effects track one voice, and would garble Choir's chord.
const MONOPHONIC_EFFECT_TYPES = ['pitchFix', 'morph'];

/** Returns `slots` in the order that the core runs them: Pitch Fix and Morph precede Choir. */
export const sortByProcessingOrder = slots => {
  const choirIndex = slots.findIndex(slot => slot.effectType === 'choir');
  return choirIndex < 0
    ? slots
    : sortBy(
        slots,
        slot =>
          slots.indexOf(slot) >= choirIndex &&
          !MONOPHONIC_EFFECT_TYPES.includes(slot.effectType),
      );
};
