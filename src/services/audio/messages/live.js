import chunk from 'lodash/chunk';
import {
  concatMessages,
  createMicSlot,
  encodeChain,
  encodeSlot,
} from './chainEncoding';

const SLOT_METER_FIELD_COUNT = 4;

const encodeFlag = ({isEnabled}) => ({numbers: [Number(isEnabled)]});

const decodeSlotMeters = numbers =>
  chunk(numbers, SLOT_METER_FIELD_COUNT).map(
    ([inputPitchHz, outputPitchHz, gainReductionDb, sweepHz]) => ({
      inputPitchHz,
      outputPitchHz,
      gainReductionDb,
      sweepHz,
    }),
  );

export const commands = {
  /**
   * Sets the whole live chain: {chainId, mic, slots}. With the same `chainId` and effect order, the
   * core smooths parameters and bypass in place. Otherwise it crossfades and lets tails ring out.
   */
  setChain: {encode: encodeChain},

  /** Sets the live chain's mic alone. */
  setMicModel: {encode: ({mic}) => encodeSlot(createMicSlot(mic))},

  /** A `channelIndex` that the device lacks reads channel 0. `gainDb` applies to every channel. */
  setInput: {
    encode: ({channelIndex, gainDb}) => ({numbers: [channelIndex, gainDb]}),
  },

  setMonitor: {encode: encodeFlag},

  /** Runs the input pitch tracker that fills `pitchHz` in level events. */
  setPitchDisplay: {encode: encodeFlag},

  /** Sets the output-to-input delay by which takes and loop layers are moved earlier. */
  setRecordingOffset: {encode: ({offsetMs}) => ({numbers: [offsetMs]})},

  /**
   * `state` 'recording' captures up to 8 s of input with the monitor silent, 'looping' plays that
   * through the live chain instead of the input, whatever the monitor's state, and 'off' ends it.
   */
  setSoundCheck: {encode: ({state}) => ({strings: [state]})},

  /** Returns the gain in dB of an 'eq' or 'micModel' slot at each frequency, from its own filters. */
  getFrequencyResponse: {
    encode: ({slot, frequenciesHz}) =>
      concatMessages([encodeSlot(slot), {numbers: frequenciesHz}]),
    decode: ({numbers}) => numbers,
  },
};

export const events = {
  /** About 30 a second. Levels have a floor of -100 dB, and a pitch of 0 means unvoiced. */
  level: ({
    numbers: [inputPeakDb, outputPeakDb, pitchHz, chainLatencyMs, ...meters],
  }) => ({
    inputPeakDb,
    outputPeakDb,
    pitchHz,
    chainLatencyMs,
    slotMeters: decodeSlotMeters(meters),
  }),

  /** The core turned the monitor off because the route was lost. */
  monitorMuted: () => ({}),

  /** True after an open input has delivered only exact zeros for 3 s; false when signal returns. */
  inputSilenceChanged: ({numbers: [isSilent]}) => ({isSilent: isSilent === 1}),

  soundCheckChanged: ({strings: [state]}) => ({state}),

  /** A failure that no command is waiting for. */
  error: ({strings: [code, detail]}) => ({code, detail}),
};
