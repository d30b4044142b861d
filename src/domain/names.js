import deburr from 'lodash/deburr';
import size from 'lodash/size';
import {z} from 'zod';

const MAX_NAME_LENGTH = 40;

// Counts what a reader sees: an emoji sequence is one character, and a combining mark is none.
const countCharacters = text => size(text.replace(/\p{M}/gu, ''));

/** The name of a preset, project or track. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    name => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

const foldCase = text => text.normalize('NFKD').toLowerCase();

export const areNamesEqual = (first, second) =>
  foldCase(first) === foldCase(second);

/** Removes case and accents, and straightens the quotes that phone keyboards curl. */
export const normalizeSearchText = text =>
  deburr(foldCase(text)).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

// Pads numbers so that "2 Verse" sorts before "10 Encore". Intl.Collator crosses into Java for each
// comparison on Android, which is too slow for a long list.
export const getNameSortKey = name =>
  normalizeSearchText(name).replace(/\d+/g, digits =>
    digits.padStart(MAX_NAME_LENGTH, '0'),
  );
