export const commands = {
  /** While a loop runs, the click follows the loop's tempo instead. */
  setMetronome: {
    encode: ({isEnabled, bpm, beatsPerBar, gain}) => ({
      numbers: [Number(isEnabled), bpm, beatsPerBar, gain],
    }),
  },

  /** Plays `tones`, which are in order of `startSec`, in place of any that are playing. */
  playTones: {
    encode: ({tones}) => ({
      numbers: tones.flatMap(({startSec, durationSec, frequencyHz, gain}) => [
        startSec,
        durationSec,
        frequencyHz,
        gain,
      ]),
    }),
  },

  stopTones: {},
};

export const events = {
  /** A click has started. `beatIndex` 0 is the accent. */
  beat: ({numbers: [beatIndex]}) => ({beatIndex}),

  /** About 30 a second while tones play. */
  tonePosition: ({numbers: [positionSec]}) => ({positionSec}),

  tonesFinished: () => ({}),

  /** The core stopped the click and the tones because the route was lost. */
  toolsInterrupted: () => ({}),
};
