import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../../support/runProgram';

// Paths in this module are relative to PROJECT_ROOT.

export const readSource = filePath =>
  fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');

export const listSourcePaths = (directory, ...extensions) =>
  fs
    .readdirSync(path.join(PROJECT_ROOT, directory), {recursive: true})
    .filter(name => extensions.includes(path.extname(name)))
    .map(name => path.join(directory, name));

export const concatSources = (directory, extension) =>
  listSourcePaths(directory, extension).map(readSource).join('\n');

/** Returns the capture groups of each match of the global `pattern`. */
export const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match.slice(1));
