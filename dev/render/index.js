import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import {readFirstChannel, writeWavFile} from '../samples/wavFile';
import {USAGE, listCatalog, parseOptions} from './options';
import {renderTimed} from './renderTimed';

const renderFile = async ([inputPath, outputPath], options) => {
  // The live path reads one channel of its input.
  const {samples: input, sampleRateHz} = readFirstChannel(inputPath);
  const {left, right, ...figures} = await renderTimed(input, {
    ...options,
    sampleRateHz,
  });
  writeWavFile(outputPath, {channels: [left, right], sampleRateHz});
  return mapValues(figures, figure => round(figure, 3));
};

const runCommand = async args => {
  const {isList, isHelp, filePaths, ...options} = parseOptions(args);
  if (isHelp) {
    return USAGE;
  }
  if (isList) {
    return JSON.stringify(listCatalog());
  }
  if (filePaths.length !== 2) {
    throw new Error(USAGE);
  }
  return JSON.stringify(await renderFile(filePaths, options));
};

runCommand(process.argv.slice(2)).then(console.log, error => {
  console.error(error.message.replaceAll('\n', ' '));
  process.exitCode = 1;
});
