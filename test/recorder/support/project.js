import {
  DEFAULT_SAMPLE_RATE_HZ,
  createEngineChain,
} from '../../../dev/addon/offlineCore';

export const createClip = fields => ({
  startSample: 0,
  offsetSamples: 0,
  gain: 1,
  fades: [],
  ...fields,
});

export const createTrack = ({slots = [], ...fields} = {}) => ({
  index: 0,
  volume: 1,
  pan: 0,
  isMuted: false,
  clips: [],
  chain: createEngineChain(slots),
  frozenFilePath: null,
  ...fields,
});

export const createBackingTrack = fields => ({
  volume: 1,
  isVoiceCancelled: false,
  keepsBass: false,
  ...fields,
});

export const createProject = (tracks = [], fields) => ({
  sampleRateHz: DEFAULT_SAMPLE_RATE_HZ,
  tracks,
  backingTrack: null,
  ...fields,
});
