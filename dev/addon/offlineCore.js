import mitt from 'mitt';
import {slotsSchema} from '../../src/domain/chain';
import {EFFECT_TYPES} from '../../src/domain/effects';
import {resolveEngineSlots} from '../../src/domain/engineChain';
import {CORE_EVENTS, createAudioService} from '../../src/services/audio';
import {deinterleaveChannels, interleaveChannels} from '../samples';
import {OUTPUT_CHANNEL_COUNT, loadAddon} from '.';

export const DEFAULT_SAMPLE_RATE_HZ = 48000;
export const DEFAULT_BLOCK_FRAMES = 128;

/** Returns setChain's options for up to four partial slots, with every effect unlocked. */
export const createEngineChain = (
  slots,
  {chainId = 'offline', mic = null, bpm = 120} = {},
) => ({
  chainId,
  mic,
  slots: resolveEngineSlots(slotsSchema.parse(slots), {
    bpm,
    unlockedEffectTypes: EFFECT_TYPES,
  }),
});

/** Starts the real core behind the app's audio service, with the caller as its sound card. */
export const createOfflineCore = ({
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
} = {}) => {
  const engine = new (loadAddon().Engine)();
  const emitter = mitt();
  engine.startStream(sampleRateHz);

  return {
    engine,
    audio: createAudioService({
      sendCommand: async (...message) => engine.sendCommand(...message),
      addListener: emitter.on,
    }),

    /** `input` is a mono Float32Array, or an array with one per channel. Returns {left, right}. */
    process: (input, {blockFrames = DEFAULT_BLOCK_FRAMES} = {}) => {
      const channels = Array.isArray(input) ? input : [input];
      const output = new Float32Array(
        channels[0].length * OUTPUT_CHANNEL_COUNT,
      );
      engine.process(
        interleaveChannels(channels),
        channels.length,
        output,
        blockFrames,
      );
      const [left, right] = deinterleaveChannels(output, OUTPUT_CHANNEL_COUNT);
      return {left, right};
    },

    /** Delivers pending events to the service's listeners and returns them as {name, ...payload}. */
    pollEvents: () => {
      const events = engine.pollEvents();
      emitter.emit('coreEvents', {events});
      return Array.from(events, event => ({
        name: event.name,
        ...CORE_EVENTS[event.name](event),
      }));
    },
  };
};

/** Returns an offline core that monitors `slots`. Options: sampleRateHz, chainId, mic, bpm. */
export const createMonitoringCore = async (slots = [], options) => {
  const core = createOfflineCore(options);
  await core.audio.setChain(createEngineChain(slots, options));
  await core.audio.setMonitor({isEnabled: true});
  return core;
};
