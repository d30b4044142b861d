import {parseArgs} from 'node:util';
import {renderTimed} from './renderTimed';
import {readWavFile, writeWavFile} from './wavFile';

const main = async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      chain: {type: 'string', default: '[]'},
      block: {type: 'string', default: '128'},
      runs: {type: 'string', default: '1'},
    },
  });
  const {channels, sampleRateHz} = readWavFile(positionals[0]);
  const {left, right, ...figures} = await renderTimed(channels[0], {
    sampleRateHz,
    slots: JSON.parse(values.chain),
    blockFrames: Number(values.block),
    runCount: Number(values.runs),
  });
  writeWavFile(positionals[1], {channels: [left, right], sampleRateHz});
  console.log(JSON.stringify(figures));
};

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
