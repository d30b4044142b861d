import {z} from 'zod';
import {SOURCE_MICS} from './mics';
import {KEY_NAMES, SCALES} from './music';

export const BUFFER_FRAME_COUNTS = [64, 128, 256, 512];

export const INPUT_GAIN = {
  label: 'Input gain',
  unit: 'dB',
  min: -24,
  max: 24,
  default: 0,
  step: 1,
};

export const RECORDING_OFFSET = {
  label: 'Offset',
  unit: 'ms',
  min: -100,
  max: 400,
  default: 0,
  step: 1,
};

export const TEMPO = {
  label: 'Tempo',
  unit: 'BPM',
  min: 40,
  max: 240,
  default: 120,
  step: 1,
};

export const BEATS_PER_BAR = {
  label: 'Beats per bar',
  min: 2,
  max: 7,
  default: 4,
  step: 1,
};

export const createRangeSchema = ({min, max, default: defaultValue}) =>
  z.int().min(min).max(max).catch(defaultValue);

const createIndexSchema = list => z.int().min(0).lt(list.length);

const optionalIdSchema = z.string().nullable().catch(null);

/** A missing or invalid field takes its own default and leaves the others alone. */
export const settingsSchema = z.object({
  inputDeviceId: optionalIdSchema,
  outputDeviceId: optionalIdSchema,
  inputChannelIndex: z.int().min(0).catch(0),
  inputGainDb: createRangeSchema(INPUT_GAIN),
  bufferFrames: z.literal(BUFFER_FRAME_COUNTS).catch(128),
  monitorOn: z.boolean().catch(false),
  routingOptions: z.array(z.string()).catch([]),
  // By input device ID.
  sourceMicIds: z
    .record(z.string(), z.enum(SOURCE_MICS.map(mic => mic.id)))
    .catch({}),
  // By getRouteKey.
  recordingOffsetsMs: z.record(z.string(), z.number()).catch({}),
  metronomeBpm: createRangeSchema(TEMPO),
  beatsPerBar: createRangeSchema(BEATS_PER_BAR),
  songKey: z
    .object({
      key: createIndexSchema(KEY_NAMES),
      scale: createIndexSchema(SCALES),
    })
    .nullable()
    .catch(null),
  lastPresetId: optionalIdSchema,
  lastProjectId: optionalIdSchema,
});
