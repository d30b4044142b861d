import mapValues from 'lodash/mapValues';
import {z} from 'zod';

/** A parameter with a unit is set by a knob. One without is an index or a count. */
export const isKnobParam = definition => 'unit' in definition;

const createValueSchema = definition =>
  (isKnobParam(definition) ? z.number() : z.int())
    .min(definition.min)
    .max(definition.max)
    .default(definition.default);

/** Validates partial or undefined values against `definitions` and fills in the defaults. */
export const createParamsSchema = definitions =>
  z.strictObject(mapValues(definitions, createValueSchema)).prefault({});
