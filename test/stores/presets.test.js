import {chainEdited} from '../../src/stores/actions';
import {selectLiveChain} from '../../src/stores/slices/live/selectors';
import {
  selectCurrentPreset,
  selectFavoriteIds,
  selectIsChainEdited,
  selectPresets,
  selectUserPresets,
} from '../../src/stores/slices/presets/selectors';
import {
  assignFavorite,
  deletePreset,
  recallFavorite,
  renamePreset,
  savePreset,
  stepPreset,
} from '../../src/stores/slices/presets/thunks';
import {launchStore} from '../support/launchStore';

const BYPASS_FIRST_SLOT = chainEdited({edit: {type: 'toggleBypass', index: 0}});

const listUserNames = ({getState}) =>
  selectUserPresets(getState()).map(preset => preset.name);

const saveAsFavorite = async ({dispatch, getState}, name, slot) => {
  await dispatch(savePreset(name));
  const preset = selectCurrentPreset(getState());
  await dispatch(assignFavorite({slot, presetId: preset.id}));
  return preset;
};

test('a preset whose name looks like SQL survives a restart', async () => {
  const name = "'); DROP TABLE presets; -- 🎤";
  const {phone, dispatch} = await launchStore();
  await dispatch(savePreset(name));

  expect(listUserNames(await launchStore(phone))).toEqual([name]);
});

test('deleting a preset clears its favorite', async () => {
  const app = await launchStore();
  const preset = await saveAsFavorite(app, 'Encore', 4);
  await app.dispatch(deletePreset(preset.id));

  expect(selectFavoriteIds(app.getState())[3]).toBeNull();
  expect(
    selectFavoriteIds((await launchStore(app.phone)).getState())[3],
  ).toBeNull();
});

test('a renamed preset keeps its favorite', async () => {
  const app = await launchStore();
  const preset = await saveAsFavorite(app, 'Verse', 1);
  await app.dispatch(renamePreset(preset, 'Bridge'));

  const restartedApp = await launchStore(app.phone);
  expect(listUserNames(restartedApp)).toEqual(['Bridge']);
  expect(selectFavoriteIds(restartedApp.getState())[0]).toBe(preset.id);
});

test('renaming over another preset takes over its favorite', async () => {
  const app = await launchStore();
  await saveAsFavorite(app, 'Verse', 1);
  const preset = await saveAsFavorite(app, 'Bridge', 2);
  await app.dispatch(renamePreset(preset, 'Verse'));

  const restartedApp = await launchStore(app.phone);
  expect(listUserNames(restartedApp)).toEqual(['Verse']);
  expect(selectFavoriteIds(restartedApp.getState()).slice(0, 2)).toEqual([
    preset.id,
    preset.id,
  ]);
});

test.each(['{"slots": [', '{"slots": [{"effectType": "kazoo"}]}'])(
  'the damaged chain %s is reported and spares the other presets',
  async chainJson => {
    const {phone, dispatch} = await launchStore();
    await dispatch(savePreset('Intact'));
    await dispatch(savePreset('Broken'));
    await phone.services.database.run(
      'UPDATE presets SET chain = ? WHERE name = ?',
      [chainJson, 'Broken'],
    );

    const restartedApp = await launchStore(phone);
    expect(listUserNames(restartedApp)).toEqual(['Intact']);
    expect(restartedApp.notices[0].message).toContain('“Broken”');
  },
);

test('a failed save is reported and adds no preset', async () => {
  const app = await launchStore();
  await app.phone.installation.connection.execAsync('PRAGMA query_only = ON');
  await app.dispatch(savePreset('Encore'));

  expect(app.notices.at(-1).message).toContain('could not be saved');
  expect(listUserNames(app)).toEqual([]);
});

test('an edited chain survives a restart', async () => {
  const {phone, dispatch, getState} = await launchStore();
  dispatch(recallFavorite(3));
  dispatch(BYPASS_FIRST_SLOT);

  const restartedState = (await launchStore(phone)).getState();
  expect(selectLiveChain(restartedState)).toEqual(selectLiveChain(getState()));
  expect(selectCurrentPreset(restartedState).name).toBe('Slapback');
  expect(selectIsChainEdited(restartedState)).toBe(true);
});

test('edits that a preset replaced can be brought back', async () => {
  const {dispatch, getState, notices} = await launchStore();
  dispatch(BYPASS_FIRST_SLOT);
  const editedChain = selectLiveChain(getState());
  dispatch(recallFavorite(2));
  notices.at(-1).onUndo();

  expect(selectLiveChain(getState())).toEqual(editedChain);
});

test('a favorite reaches the core as one command', async () => {
  const {phone, dispatch} = await launchStore();
  const sendCommand = jest.spyOn(phone.shell, 'sendCommand');
  dispatch(recallFavorite(2));

  expect(sendCommand.mock.calls[0][0]).toBe('setChain');
  expect(
    sendCommand.mock.calls.filter(([name]) =>
      /^set(Chain|MicModel)$/.test(name),
    ),
  ).toHaveLength(1);
});

test('stepping back from the first preset wraps to the last', async () => {
  const {dispatch, getState} = await launchStore();
  dispatch(stepPreset(-1));

  expect(selectCurrentPreset(getState())).toBe(
    selectPresets(getState()).at(-1),
  );
});
