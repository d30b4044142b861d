const encodeLength = ({bpm, beatsPerBar, lengthBars}) => [
  bpm,
  beatsPerBar,
  lengthBars,
];

const decodeLaneFile = ({numbers, strings: [filePath, errorCode]}) => ({
  filePath,
  errorCode: errorCode || null,
  peaks: numbers,
});

export const commands = {
  /**
   * Stops any pass and starts one on `laneIndex`. When it ends, the whole lane is written to the new
   * file `filePath`. With `maxLength` ({bpm, beatsPerBar, lengthBars}, 2 minutes at most), the pass
   * is the first take of a new loop. Rejects with 'streamUnavailable'.
   */
  loopRecord: {
    encode: ({laneIndex, filePath, maxLength}) => ({
      numbers: [laneIndex, ...(maxLength ? encodeLength(maxLength) : [])],
      strings: [filePath],
    }),
  },

  /** A first take that is stopped before its nearest bar line records on to that line. */
  stopLoopRecord: {},

  /** `lanes` is four of {isPlaying, gain}. */
  setLoopLanes: {
    encode: ({lanes}) => ({
      numbers: lanes.flatMap(({isPlaying, gain}) => [Number(isPlaying), gain]),
    }),
  },

  /** Replaces a lane's audio, after its pending saves. */
  loadLoopLane: {
    encode: ({laneIndex, filePath, length}) => ({
      numbers: [laneIndex, ...encodeLength(length)],
      strings: [filePath],
    }),
  },

  /** Frees a lane's audio. A pass on that lane ends at once, and is still saved. */
  clearLoopLane: {encode: ({laneIndex}) => ({numbers: [laneIndex]})},
};

export const events = {
  /**
   * About 30 a second while the loop runs: beats since the start of the lap or of the first take.
   * It is negative while a first take waits for its downbeat.
   */
  loopPosition: ({numbers: [positionBeats]}) => ({positionBeats}),

  /**
   * `reason` is 'requested', 'limitReached', 'deviceRemoved', 'interrupted' or 'streamStopped'.
   * `lengthBars` is 0 if the first take ended before its downbeat, and nothing is saved then.
   */
  loopPassEnded: ({numbers: [lengthBars], strings: [filePath, reason]}) => ({
    lengthBars,
    filePath,
    reason,
  }),

  /** `peaks` is the lane's waveform. After a failed save the lane still plays from memory. */
  loopLaneSaved: decodeLaneFile,

  loopLaneLoaded: decodeLaneFile,

  /** The core stopped every lane because the route was lost. */
  loopInterrupted: () => ({}),
};
