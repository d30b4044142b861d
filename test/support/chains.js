import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import {SLOT_COUNT} from '../../src/domain/chain';
import {EFFECTS} from '../../src/domain/effects';
import {MIC_MODELS, resolveEngineMic} from '../../src/domain/mics';

export const MICS = MIC_MODELS.map(({id}) =>
  resolveEngineMic({micModelId: id}),
);

/** One slot per effect, with every parameter at its 'min', 'default' or 'max'. */
export const createEverySlot = setting =>
  EFFECTS.map(({id, params}) => ({
    effectType: id,
    params: mapValues(params, setting),
  }));

/** Full chains that together hold every effect. */
export const createCoveringChains = setting =>
  chunk(createEverySlot(setting), SLOT_COUNT);
