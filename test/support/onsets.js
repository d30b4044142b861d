import {countFrames, createSilence} from './signals';

const MIN_GAP_FRAMES = 200;

/** Returns the first frame of each sound that follows a gap. */
export const findOnsetFrames = (samples, threshold = 0.01) => {
  const onsetFrames = [];
  let lastSoundFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame++) {
    if (samples[frame] > threshold || samples[frame] < -threshold) {
      if (frame - lastSoundFrame > MIN_GAP_FRAMES) {
        onsetFrames.push(frame);
      }
      lastSoundFrame = frame;
    }
  }
  return onsetFrames;
};

/** Returns `seconds` of silence with an impulse at each of `timesSec`. */
export const createImpulses = (seconds, timesSec) => {
  const samples = createSilence({seconds});
  timesSec.forEach(timeSec => {
    samples[countFrames(timeSec)] = 0.5;
  });
  return samples;
};

export const convertToFrames = timesSec =>
  timesSec.map(timeSec => countFrames(timeSec));
