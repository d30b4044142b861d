/** Returns a seeded generator of uniform noise in [-1, 1). */
export const createNoise = seed => {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return (hash ^ (hash >>> 16)) / 2 ** 31;
  };
};

/** Returns a state-variable filter whose outputs `low` and `band` are updated by `process`. */
export const createResonator = sampleRateHz => {
  let bandState = 0;
  let lowState = 0;
  return {
    low: 0,
    band: 0,
    process(sample, frequencyHz, bandwidthHz) {
      const gain = Math.tan(
        Math.PI * Math.min(frequencyHz / sampleRateHz, 0.47),
      );
      const damping = bandwidthHz / frequencyHz;
      const band =
        (bandState + gain * (sample - lowState)) /
        (1 + gain * (gain + damping));
      this.low = lowState + gain * band;
      this.band = band * damping;
      bandState = 2 * band - bandState;
      lowState = 2 * this.low - lowState;
      return this;
    },
  };
};

/** Returns a copy of `values` low-pass filtered forward and backward, so without delay. */
export const smoothTrack = (values, timeConstantFrames) => {
  const smoothed = Float64Array.from(values);
  for (let index = 1; index < smoothed.length; index++) {
    const step = smoothed[index] - smoothed[index - 1];
    smoothed[index] = smoothed[index - 1] + step / timeConstantFrames;
  }
  for (let index = smoothed.length - 2; index >= 0; index--) {
    const step = smoothed[index] - smoothed[index + 1];
    smoothed[index] = smoothed[index + 1] + step / timeConstantFrames;
  }
  return smoothed;
};

/** Applies raised-cosine fades to both ends of `samples`, in place. */
export const fadeEdges = (samples, fadeFrames) => {
  const frameCount = Math.min(fadeFrames, samples.length / 2);
  for (let index = 0; index < frameCount; index++) {
    const gain = 0.5 - 0.5 * Math.cos((Math.PI * index) / frameCount);
    samples[index] *= gain;
    samples[samples.length - 1 - index] *= gain;
  }
  return samples;
};

export const normalizePeak = (samples, peakDb) => {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  const gain = 10 ** (peakDb / 20) / peak;
  return samples.map(sample => sample * gain);
};
