import {z} from 'zod';
import {EFFECTS, getDefaultParams} from './effects';
import {MIC_MODELS, micSettingsSchema} from './mics';
import {createParamsSchema} from './paramsSchema';

export const SLOT_COUNT = 4;

const createSlotSchema = ({id, params}) =>
  z.object({
    effectType: z.literal(id),
    bypass: z.boolean().default(false),
    params: createParamsSchema(params),
  });

const slotSchema = z.discriminatedUnion(
  'effectType',
  [{id: null, params: {}}, ...EFFECTS].map(createSlotSchema),
);

export const listEffectTypes = slots =>
  slots.map(slot => slot.effectType).filter(Boolean);

const hasUniqueEffects = slots => {
  const effectTypes = listEffectTypes(slots);
  return new Set(effectTypes).size === effectTypes.length;
};

const createSlot = (index, effectType = null) => ({
  index,
  effectType,
  bypass: false,
  params: effectType ? getDefaultParams(effectType) : {},
});

const padAndIndexSlots = slots =>
  Array.from({length: SLOT_COUNT}, (_, index) => ({
    ...createSlot(index),
    ...slots[index],
    index,
  }));

/** Validates up to four partial slots and returns four whole ones, with defaults filled in. */
export const slotsSchema = z
  .array(slotSchema)
  .max(SLOT_COUNT, `A chain holds at most ${SLOT_COUNT} effects`)
  .refine(hasUniqueEffects, 'An effect can appear only once in a chain')
  .transform(padAndIndexSlots);

/** A chain is what a preset, the live path and a track each hold. */
export const chainSchema = z.object({
  slots: slotsSchema,
  micModelId: z
    .enum(MIC_MODELS.map(model => model.id))
    .nullable()
    .default(null),
  micSettings: micSettingsSchema,
});

/** Returns the index of the slot other than `index` that holds `effectType`, or -1. */
export const findConflictingSlotIndex = (slots, index, effectType) =>
  slots.findIndex(
    slot =>
      effectType !== null &&
      slot.index !== index &&
      slot.effectType === effectType,
  );

const updateSlot = (slots, index, changes) =>
  slots.map(slot => (slot.index === index ? {...slot, ...changes} : slot));

// Each returns the new slots.
const SLOT_EDITS = {
  setEffect: (slots, {index, effectType}) =>
    slots[index].effectType === effectType ||
    findConflictingSlotIndex(slots, index, effectType) >= 0
      ? slots
      : updateSlot(slots, index, createSlot(index, effectType)),

  setParam: (slots, {index, name, value}) =>
    name in slots[index].params
      ? updateSlot(slots, index, {
          params: {...slots[index].params, [name]: value},
        })
      : slots,

  toggleBypass: (slots, {index}) =>
    slots[index].effectType
      ? updateSlot(slots, index, {bypass: !slots[index].bypass})
      : slots,

  resetParams: (slots, {index}) =>
    updateSlot(slots, index, {
      params: getDefaultParams(slots[index].effectType),
    }),

  moveSlot: (slots, {index, toIndex}) => {
    const reordered = slots.filter(slot => slot.index !== index);
    reordered.splice(toIndex, 0, slots[index]);
    return padAndIndexSlots(reordered);
  },
};

// Each returns the fields that change.
const MIC_EDITS = {
  setMicModel: (chain, {micModelId}) => ({micModelId}),
  setMicSetting: (chain, {name, value}) => ({
    micSettings: {...chain.micSettings, [name]: value},
  }),
  setSourceMic: (chain, {sourceMicId}) => ({sourceMicId}),
};

/** `edit.type` is a key of SLOT_EDITS or MIC_EDITS, and its other fields are that edit's options. */
export const applyChainEdit = (chain, edit) =>
  edit.type in SLOT_EDITS
    ? {...chain, slots: SLOT_EDITS[edit.type](chain.slots, edit)}
    : {...chain, ...MIC_EDITS[edit.type](chain, edit)};

export const isEffectLocked = (effectType, access) =>
  effectType !== null && !access.unlockedEffectTypes.includes(effectType);

export const isChainLocked = (chain, access) =>
  chain.slots.some(slot => isEffectLocked(slot.effectType, access)) ||
  (chain.micModelId !== null && !access.hasMicModeling);
