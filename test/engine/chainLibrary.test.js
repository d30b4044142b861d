import path from 'node:path';
import {CORE_DIRECTORY} from '../../dev/addon/build';
import {createEngineChain} from '../../dev/addon/offlineCore';
import {createCoveringChains} from '../support/chains';
import {measureMaxDifference} from '../support/measurements';
import {renderChain} from '../support/renderChain';
import {createSine} from '../support/signals';
import {runChainHost} from './host/runChainHost';
import {compileProgram} from './support/compileProgram';

const input = createSine({amplitude: 0.1});
let hostPath;

beforeAll(() => {
  hostPath = compileProgram(
    'chain_host',
    ['host/ChainHost.cpp'],
    path.join(CORE_DIRECTORY, 'include'),
  );
});

test('a host with only the public header gets the same sound as the app', async () => {
  for (const slots of createCoveringChains('default')) {
    const output = runChainHost(
      hostPath,
      input,
      createEngineChain(slots).slots,
    );
    const expected = await renderChain(input, slots);
    expect(measureMaxDifference(output, expected.left)).toBe(0);
  }
});

test.each([
  ['unknown effect type "fuzz"', [{effectType: 'fuzz', params: {}}]],
  [
    'morph has no parameter "color"',
    [{effectType: 'morph', params: {color: 1}}],
  ],
  ['morph needs a finite "formant"', [{effectType: 'morph', params: {}}]],
  [
    'morph needs a finite "formant"',
    [{effectType: 'morph', params: {formant: NaN}}],
  ],
  ['at most 4 effects, got 5', Array(5).fill({effectType: 'eq', params: {}})],
])('the library rejects a bad chain: %s', (message, slots) => {
  expect(() => runChainHost(hostPath, input, slots)).toThrow(message);
});
