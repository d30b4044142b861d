import fs from 'node:fs';
import path from 'node:path';
import {WaveFile} from 'wavefile';
import {listCatalog, parseOptions} from '../../dev/render/options';
import {readWavFile, writeWavFile} from '../../dev/samples/wavFile';
import {EFFECT_TYPES} from '../../src/domain/effects';
import {MIC_MODELS} from '../../src/domain/mics';
import {FACTORY_PRESETS} from '../../src/domain/presets';
import {MICS} from '../support/chains';
import {measureMaxDifference} from '../support/measurements';
import {renderChain} from '../support/renderChain';
import {runProgram} from '../support/runProgram';
import {createSine} from '../support/signals';
import {createSuiteDirectory} from '../support/temporaryDirectories';

const directory = createSuiteDirectory();
const inputPath = path.join(directory, 'in.wav');
const outputPath = path.join(directory, 'out.wav');

const runRender = (...args) =>
  runProgram('npm', ['run', '--silent', 'render', '--', ...args]);

describe('npm run render', () => {
  test('streams a file through a preset and a mic, and prints its figures', async () => {
    const sampleRateHz = 44100;
    const input = createSine({sampleRateHz});
    const [preset] = FACTORY_PRESETS;
    writeWavFile(inputPath, {channels: [input], sampleRateHz});

    const stdout = runRender(
      inputPath,
      outputPath,
      `--preset=${preset.name}`,
      `--mic=${MIC_MODELS[0].id}`,
      '--block=235',
      '--runs=2',
    );

    const expected = await renderChain(input, preset.chain.slots, {
      sampleRateHz,
      mic: MICS[0],
    });
    const output = readWavFile(outputPath);
    expect(output.sampleRateHz).toBe(sampleRateHz);
    expect(measureMaxDifference(output.channels[1], expected.right)).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      nsPerFrame: expect.any(Number),
      worstBlockUs: expect.any(Number),
      latencyMs: expect.any(Number),
    });
  });

  test('fails with one line for a file that is not WAV', () => {
    fs.writeFileSync(inputPath, 'lyrics');
    expect(() => runRender(inputPath, outputPath)).toThrow(
      /exited with 1\nCannot read .*in.wav as WAV: .*\n$/,
    );
  });

  test.each([
    ['--preset=Missing', '--preset: "Missing" is not in --list'],
    ['--mic=missing', '--mic: "missing" is not in --list'],
    ['--block=4097', '--block: Too big'],
    ['--runs=0', '--runs: Too small'],
    ['--chain=[{', '--chain: Invalid JSON'],
    [
      '--chain=[{"effectType":"reverb","params":{"mix":101}}]',
      '--chain[0].params.mix: Too big',
    ],
  ])('rejects %s', (option, message) => {
    expect(() => parseOptions([option])).toThrow(message);
  });

  test('lists every effect, preset and mic', () => {
    const {effects, presets, mics} = listCatalog();
    expect(Object.keys(effects)).toEqual(EFFECT_TYPES);
    expect(effects.pitchFix.amount).toEqual({min: 0, max: 100, default: 100});
    expect([presets.length, mics.length]).toEqual([55, 20]);
  });
});

describe('readWavFile', () => {
  const readBack = wav => {
    fs.writeFileSync(inputPath, wav.toBuffer());
    return readWavFile(inputPath).channels.map(channel => [...channel]);
  };

  test.each([
    ['8', [192, 0]],
    ['16', [2 ** 14, -(2 ** 15)]],
    ['24', [2 ** 22, -(2 ** 23)]],
    ['32', [2 ** 30, -(2 ** 31)]],
    ['32f', [0.5, -1]],
    ['64', [0.5, -1]],
  ])('scales bit depth %s exactly', (bitDepth, samples) => {
    const wav = new WaveFile();
    wav.fromScratch(2, 48000, bitDepth, samples);
    expect(readBack(wav)).toEqual([[0.5], [-1]]);
  });

  test('reads float samples under an extensible header', () => {
    const wav = new WaveFile();
    // wavefile writes the extensible fields only for more than two channels.
    wav.fromScratch(3, 48000, '32', [0, 0, 0]);
    wav.fmt.audioFormat = 0xfffe;
    wav.fmt.subformat[0] = 3;
    wav.data.samples = new Uint8Array(Float32Array.of(0.5, -1, 2).buffer);
    expect(readBack(wav)).toEqual([[0.5], [-1], [2]]);
  });
});
