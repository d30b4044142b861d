import range from 'lodash/range';

export const ANALYSIS_RATE_HZ = 16000;

export const convertPowerToDb = power => 10 * Math.log10(power + 1e-20);

/** Returns (samples, centerFrame) => the power spectrum of `size` Hann-windowed samples. */
export const createSpectrumAnalyzer = size => {
  const angles = range(size).map(index => (2 * Math.PI * index) / size);
  const cosines = Float64Array.from(angles, Math.cos);
  const sines = Float64Array.from(angles, Math.sin);
  const bitReversal = new Int32Array(size);
  for (let index = 1; index < size; index++) {
    bitReversal[index] = (bitReversal[index >> 1] + (index & 1) * size) >> 1;
  }
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);

  const applyButterflies = half => {
    for (let offset = 0; offset < half; offset++) {
      const cosine = cosines[(offset * size) / (2 * half)];
      const sine = sines[(offset * size) / (2 * half)];
      for (let even = offset; even < size; even += 2 * half) {
        const odd = even + half;
        const rotatedReal = real[odd] * cosine + imaginary[odd] * sine;
        const rotatedImaginary = imaginary[odd] * cosine - real[odd] * sine;
        real[odd] = real[even] - rotatedReal;
        imaginary[odd] = imaginary[even] - rotatedImaginary;
        real[even] += rotatedReal;
        imaginary[even] += rotatedImaginary;
      }
    }
  };

  return (samples, centerFrame) => {
    imaginary.fill(0);
    for (let index = 0; index < size; index++) {
      const sample = samples[centerFrame - size / 2 + index] ?? 0;
      real[bitReversal[index]] = sample * (1 - cosines[index]);
    }
    for (let half = 1; half < size; half *= 2) {
      applyButterflies(half);
    }
    return real
      .subarray(0, size / 2)
      .map((value, bin) => value ** 2 + imaginary[bin] ** 2);
  };
};

export const getBandPower = (spectrum, lowHz, highHz) => {
  const binsPerHz = (2 * spectrum.length) / ANALYSIS_RATE_HZ;
  const endBin = Math.min(spectrum.length, Math.round(highHz * binsPerHz));
  let power = 0;
  for (let bin = Math.round(lowHz * binsPerHz); bin < endBin; bin++) {
    power += spectrum[bin];
  }
  return power;
};
