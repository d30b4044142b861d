const MIC_EFFECT_TYPE = 'micModel';

export const concatMessages = messages => ({
  numbers: messages.flatMap(message => message.numbers ?? []),
  strings: messages.flatMap(message => message.strings ?? []),
});

/**
 * numbers: [bypass, parameterCount, ...values]
 * strings: [effectType, ...parameterNames], where '' is an empty slot
 */
export const encodeSlot = slot => {
  const {effectType = '', bypass = false, params = {}} = slot ?? {};
  const names = Object.keys(params);
  return {
    numbers: [Number(bypass), names.length, ...Object.values(params)],
    strings: [effectType, ...names],
  };
};

/** `mic` is the mic processor's parameters by name, or null for no model. */
export const createMicSlot = mic =>
  mic && {effectType: MIC_EFFECT_TYPE, params: mic};

/** The string `chainId`, then the mic and the four slots in processing order. */
export const encodeChain = ({chainId, mic, slots}) =>
  concatMessages([
    {strings: [chainId]},
    ...[createMicSlot(mic), ...slots].map(encodeSlot),
  ]);
