import {chainSchema} from '../../../src/domain/chain';
import {presetLoaded} from '../../../src/stores/actions';
import {selectLiveChain} from '../../../src/stores/slices/live/selectors';
import {saveMapping} from '../../../src/stores/slices/midi/thunks';
import {selectUserPresets} from '../../../src/stores/slices/presets/selectors';
import {
  assignFavorite,
  recallFavorite,
  savePreset,
} from '../../../src/stores/slices/presets/thunks';
import {launchStore} from '../../support/launchStore';
import {waitUntil} from '../../support/waitUntil';

const LOCKED_CHAIN = chainSchema.parse({
  slots: [{effectType: 'phaser', bypass: true}],
  micModelId: 'longDistance',
});

let app;
let sendCommand;
beforeEach(async () => {
  app = await launchStore();
  sendCommand = jest.spyOn(app.phone.shell, 'sendCommand');
});

const operateTarget = async target => {
  await app.dispatch(
    saveMapping({
      id: 'pedal',
      message: 'cc',
      channel: 1,
      number: 20,
      target,
      pedalKind: 'trigger',
    }),
  );
  app.phone.hardware.sendMidi('pedal', [0xb0, 20, 127]);
};

const listSentTexts = () => sendCommand.mock.calls.flat(2);

test('a pedal cannot bring a locked effect or mic to the core', async () => {
  app.dispatch(presetLoaded({presetId: null, chain: LOCKED_CHAIN}));
  await app.dispatch(savePreset('Locked'));
  const [{id: presetId}] = selectUserPresets(app.getState());
  await app.dispatch(assignFavorite({slot: 4, presetId}));
  app.dispatch(recallFavorite(1));

  for (const target of [
    'favorite:4',
    'preset:next',
    'preset:previous',
    'slot:1:bypass',
    'knob:phaser:mix',
  ]) {
    await operateTarget(target);
  }

  expect(selectLiveChain(app.getState()).slots[0]).toMatchObject({
    effectType: 'phaser',
    bypass: false,
    params: {mix: 100},
  });
  expect(listSentTexts()).not.toContain('phaser');
  expect(listSentTexts()).not.toContain('micModel');
});

test('a pedal cannot record on the locked looper', async () => {
  await operateTarget('looper:1:record');
  await waitUntil(() => app.notices.length > 0);

  expect(app.notices[0].message).toContain('The looper is locked');
  expect(listSentTexts()).not.toContain('loopRecord');
});
