import {z} from 'zod';
import {chainSchema} from '../chain';
import {SOURCE_MICS} from '../mics';
import {nameSchema} from '../names';
import {SAMPLE_RATES_HZ} from '../route';
import {settingsSchema} from '../settings';
import {MAX_TRACK_COUNT} from './project';

// A field with `catch` takes that value in a new record, and in a stored one where it is damaged.

export const MAX_VOLUME = 1.5;

// The core rejects a whole project for one value beyond this.
const MAX_FRAME = 2 ** 40;

const idSchema = z.string();
const pathSchema = z.string().min(1);
const frameSchema = z.int().min(0).max(MAX_FRAME);
const flagSchema = z.coerce.boolean().catch(false);
export const volumeSchema = z.number().min(0).max(MAX_VOLUME).catch(1);

const regionSchema = z
  .object({startFrame: frameSchema, endFrame: frameSchema})
  .refine(region => region.startFrame < region.endFrame)
  .nullable()
  .catch(null);

const trackChainSchema = chainSchema.extend({
  sourceMicId: z.enum(SOURCE_MICS.map(mic => mic.id)).catch('neutral'),
});

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema.catch('Untitled'),
  bpm: settingsSchema.shape.metronomeBpm,
  sampleRate: z.literal(SAMPLE_RATES_HZ).catch(48000),
  loopRegion: regionSchema,
  isLoopEnabled: flagSchema,
  punchRegion: regionSchema,
  isPunchEnabled: flagSchema,
});

export const trackSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  index: z.int().min(0).lt(MAX_TRACK_COUNT),
  name: nameSchema.catch('Track'),
  volume: volumeSchema,
  pan: z.number().min(-1).max(1).catch(0),
  mute: flagSchema,
  solo: flagSchema,
  armed: flagSchema,
  inputChannelIndex: z.int().min(0).nullable().catch(null),
  chain: trackChainSchema.catch(trackChainSchema.parse({slots: []})),
  hasOwnChain: flagSchema,
  frozen: flagSchema,
  frozenFilePath: pathSchema.nullable().catch(null),
  // Identifies the chain, tempo and unlocks that the frozen file was rendered with.
  frozenChainKey: z.string().nullable().catch(null),
});

export const clipSchema = z.object({
  id: idSchema,
  trackId: idSchema,
  filePath: pathSchema,
  startSample: frameSchema,
  lengthSamples: frameSchema.min(1),
  offsetSamples: frameSchema,
  gain: z.number().min(0).catch(1),
  fades: z
    .array(
      z.object({
        direction: z.enum(['in', 'out']),
        offsetSamples: z.int().min(-MAX_FRAME).max(MAX_FRAME),
        lengthSamples: frameSchema.min(1),
      }),
    )
    .catch([]),
});

/** A take whose file is being written. Its row becomes a clip when the recording stops. */
export const pendingTakeSchema = clipSchema.pick({
  id: true,
  trackId: true,
  filePath: true,
  startSample: true,
});

export const backingTrackSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: z.string().trim().min(1).catch('Backing track'),
  sourceUri: z.string().catch(''),
  localPath: pathSchema,
  durationSec: z.number().positive(),
  isStereo: flagSchema,
  volume: volumeSchema,
  mute: flagSchema,
  voiceCancelled: flagSchema,
  keepsBass: flagSchema,
});
