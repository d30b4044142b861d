// A route is as in docs/audio-interface.md, or null while no stream runs.

/** The rates that a project can have, and that a shell asks its device for. */
export const SAMPLE_RATES_HZ = [44100, 48000];

// The delay that singers stop noticing, and the delay that disturbs their timing.
const GOOD_LATENCY_MS = 15;
const POOR_LATENCY_MS = 35;

export const isSpeakerRoute = route => route?.output.kind === 'builtIn';

export const isBluetoothRoute = route => route?.output.kind === 'bluetooth';

export const getRouteLatencyMs = route =>
  route ? route.inputLatencyMs + route.outputLatencyMs : 0;

export const getRouteKey = route => `${route?.input?.id}>${route?.output.id}`;

export const rateLatency = latencyMs => {
  if (latencyMs <= GOOD_LATENCY_MS) {
    return 'good';
  }
  return latencyMs <= POOR_LATENCY_MS ? 'fair' : 'poor';
};
