export const interleaveChannels = channels => {
  const samples = new Float32Array(channels.length * channels[0].length);
  channels.forEach((channel, channelIndex) => {
    for (let frame = 0; frame < channel.length; frame++) {
      samples[frame * channels.length + channelIndex] = channel[frame];
    }
  });
  return samples;
};

export const deinterleaveChannels = (samples, channelCount) =>
  Array.from({length: channelCount}, (_, channelIndex) => {
    const channel = new Float32Array(samples.length / channelCount);
    for (let frame = 0; frame < channel.length; frame++) {
      channel[frame] = samples[frame * channelCount + channelIndex];
    }
    return channel;
  });

/** Copies `bytes`, because a Buffer's offset need not be aligned for floats. */
export const convertBytesToSamples = bytes =>
  new Float32Array(new Uint8Array(bytes).buffer);

export const concatSignals = (...signals) => {
  const result = new Float32Array(
    signals.reduce((length, signal) => length + signal.length, 0),
  );
  let offset = 0;
  for (const signal of signals) {
    result.set(signal, offset);
    offset += signal.length;
  }
  return result;
};
