import {parseArgs} from 'node:util';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {z} from 'zod';
import {slotsSchema} from '../../src/domain/chain';
import {EFFECTS} from '../../src/domain/effects';
import {MIC_MODELS, getMicModel, resolveEngineMic} from '../../src/domain/mics';
import {FACTORY_PRESETS, findPresetByName} from '../../src/domain/presets';
import {MAX_BLOCK_FRAMES} from '../addon';

export const USAGE =
  'Usage: npm run render -- IN.wav OUT.wav [--preset NAME] [--chain JSON] [--mic ID] [--block N] [--runs N], or npm run render -- --list';

const findPresetChain = name => findPresetByName(FACTORY_PRESETS, name)?.chain;

const createListedNameSchema = findItem =>
  z
    .string()
    .refine(findItem, {error: ({input}) => `"${input}" is not in --list`});

const parseJson = (text, context) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue(`Invalid JSON: ${error.message}`);
    return z.NEVER;
  }
};

const countSchema = z.coerce.number().int().min(1);

const valuesSchema = z
  .object({
    preset: createListedNameSchema(findPresetChain).transform(findPresetChain),
    chain: z.string().transform(parseJson).pipe(slotsSchema),
    mic: createListedNameSchema(getMicModel),
    block: countSchema.max(MAX_BLOCK_FRAMES),
    runs: countSchema,
  })
  .partial();

/** `--chain` and `--mic` replace the preset's own. Throws an error that names a bad option. */
export const parseOptions = args => {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...mapValues(valuesSchema.shape, () => ({type: 'string'})),
      list: {type: 'boolean'},
      help: {type: 'boolean', short: 'h'},
    },
  });
  const {data, error} = valuesSchema.safeParse(values);
  if (error) {
    const [{path, message}] = error.issues;
    throw new Error(`--${z.core.toDotPath(path)}: ${message}`);
  }
  return {
    isList: values.list,
    isHelp: values.help,
    filePaths: positionals,
    slots: data.chain ?? data.preset?.slots,
    mic: resolveEngineMic({
      micModelId: data.mic ?? data.preset?.micModelId,
      micSettings: data.preset?.micSettings,
    }),
    blockFrames: data.block,
    runCount: data.runs,
  };
};

export const listCatalog = () => ({
  effects: Object.fromEntries(
    EFFECTS.map(({id, params}) => [
      id,
      mapValues(params, definition =>
        pick(definition, ['min', 'max', 'default']),
      ),
    ]),
  ),
  presets: FACTORY_PRESETS.map(preset => preset.name),
  mics: MIC_MODELS.map(model => model.id),
});
