const MIN_PITCH_HZ = 30;
const MAX_PITCH_HZ = 2400;
const WINDOW_SEC = 0.035;
const APERIODICITY_THRESHOLD = 0.1;

export const getCents = (pitchHz, referenceHz) =>
  1200 * Math.log2(pitchHz / referenceHz);

/** YIN on a window centered on `centerFrame`. Returns the period in frames, or 0 if aperiodic. */
const measurePeriod = (samples, centerFrame, sampleRateHz) => {
  const windowFrames = Math.round(WINDOW_SEC * sampleRateHz);
  const getDifference = lag => {
    const startFrame = centerFrame - ((windowFrames + lag) >> 1);
    let difference = 0;
    for (let frame = startFrame; frame < startFrame + windowFrames; frame++) {
      const step = samples[frame] - samples[frame + lag];
      difference += step * step;
    }
    return difference;
  };

  let best = {periodFrames: 0, aperiodicity: APERIODICITY_THRESHOLD};
  let maxLag = sampleRateHz / MIN_PITCH_HZ;
  let [previous, current, total] = [0, getDifference(1), 0];
  for (let lag = 1; lag < maxLag; lag++) {
    const next = getDifference(lag + 1);
    total += current;
    const aperiodicity = (current * lag) / total;
    const isDip = current < previous && current <= next;
    const isInRange = lag >= sampleRateHz / MAX_PITCH_HZ;
    if (isDip && isInRange && aperiodicity < best.aperiodicity) {
      const offset = (previous - next) / (2 * (previous - 2 * current + next));
      best = {periodFrames: lag + offset, aperiodicity};
      // A formant can cause a shallow dip just before the period, so search a little further.
      maxLag = Math.min(maxLag, 1.5 * lag);
    }
    [previous, current] = [current, next];
  }
  return best.periodFrames;
};

/** Returns [{timeSec, pitchHz}] every `hopSec`. `pitchHz` is 0 where the sound is aperiodic. */
export const measurePitchTrack = (
  samples,
  sampleRateHz,
  {startSec = 0, endSec = Infinity, hopSec = 0.01} = {},
) => {
  const marginSec = (WINDOW_SEC + 1 / MIN_PITCH_HZ) / 2 + 0.001;
  const firstSec = Math.max(startSec, marginSec);
  const lastSec = Math.min(endSec, samples.length / sampleRateHz - marginSec);
  const track = [];
  for (let timeSec = firstSec; timeSec <= lastSec; timeSec += hopSec) {
    const centerFrame = Math.round(timeSec * sampleRateHz);
    const periodFrames = measurePeriod(samples, centerFrame, sampleRateHz);
    track.push({timeSec, pitchHz: periodFrames && sampleRateHz / periodFrames});
  }
  return track;
};

/** Returns the median pitch of the periodic part of `samples`, or 0 if there is none. */
export const measurePitchHz = (samples, sampleRateHz, options) => {
  const pitchesHz = measurePitchTrack(samples, sampleRateHz, {
    hopSec: 0.025,
    ...options,
  })
    .map(point => point.pitchHz)
    .filter(Boolean)
    .sort((first, second) => first - second);
  return pitchesHz[pitchesHz.length >> 1] ?? 0;
};
