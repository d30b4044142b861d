import {
  createEngineChain,
  createMonitoringCore,
} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';
import {
  convertGainToDb,
  measureMaxDifference,
  measurePeak,
} from '../support/measurements';
import {renderAcrossChange} from '../support/renderAcrossChange';
import {renderChain} from '../support/renderChain';
import {createSilence, createSine} from '../support/signals';

const note = createSine({seconds: 0.2});
const input = concatSignals(note, createSilence({seconds: 6}));

test.each([
  {effectType: 'reverb', params: {decay: 0.3, preDelay: 200}},
  {effectType: 'reverb', params: {decay: 5}},
  {effectType: 'delay', params: {time: 1500, feedback: 0}},
  {effectType: 'delay', params: {time: 250, feedback: 70}},
])('a bypassed $effectType with $params rings out in full', async slot => {
  const {left: expected} = await renderChain(input, [slot]);
  const core = await createMonitoringCore([slot]);
  const {left} = await renderAcrossChange(core, input, note.length, () =>
    core.audio.setChain(createEngineChain([{...slot, bypass: true}])),
  );
  expect(
    convertGainToDb(
      measureMaxDifference(left, expected) / measurePeak(expected),
    ),
  ).toBeLessThan(-60);
});
